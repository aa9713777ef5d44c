import { IsEmail, IsString, Length } from 'class-validator';

import {
  normalizeEmail,
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../../../core/accounts/sign-in.ts';
import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { TransformString, TrimLine } from '../../common/transformers.ts';
import { UserDto } from '../../users/dto/user.dto.ts';

export class CodeRequestDto {
  /** Case and surrounding spaces are ignored. */
  @TransformString(normalizeEmail)
  // A quoted local part could hold line breaks or a second address.
  @IsEmail({ blacklisted_chars: '"' })
  email!: string;
}

export class SessionRequestDto extends CodeRequestDto {
  /** Characters other than digits are ignored. */
  @TransformString(normalizeSignInCode)
  @Length(SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH, {
    message: 'code must be a string of $constraint1 digits',
  })
  code!: string;
}

export class AccountRequestDto extends SessionRequestDto {
  @TrimLine()
  @Length(TEXT_LIMITS.displayName.min, TEXT_LIMITS.displayName.max)
  @IsString()
  displayName!: string;
}

export class SessionDto {
  /** Sent with later requests as `Authorization: Bearer TOKEN`. */
  token!: string;

  user!: UserDto;
}
