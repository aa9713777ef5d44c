import { HttpStatus, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.ts';
import { UsersRepository } from '../users/users.repository.ts';
import type { AccountRequestDto, SessionDto, SessionRequestDto } from './dto/sign-in.dto.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Injectable()
export class AuthService {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersRepository,
  ) {}

  signIn({ email, code }: SessionRequestDto): Promise<SessionDto> {
    return this.codes.redeemCode(email, code, async () => {
      const user = await this.users.findByEmail(email);
      if (!user) {
        throw new ApiError(HttpStatus.NOT_FOUND, 'ACCOUNT_NOT_FOUND', 'email has no account');
      }
      return { token: await this.sessions.createSession(user.id), user };
    });
  }

  /** An address that already has an account is signed in, and keeps its display name. */
  createAccount({ email, code, displayName }: AccountRequestDto): Promise<SessionDto> {
    return this.codes.redeemCode(email, code, async () => {
      const user =
        (await this.users.findByEmail(email)) ?? (await this.users.insertUser(email, displayName));
      return { token: await this.sessions.createSession(user.id), user };
    });
  }
}
