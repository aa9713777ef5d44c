import { IsOptional, IsString, Length, MaxLength } from 'class-validator';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { TrimLine } from '../../common/transformers.ts';

export class UserChangesDto {
  @IsOptional()
  @TrimLine()
  @Length(TEXT_LIMITS.displayName.min, TEXT_LIMITS.displayName.max)
  @IsString()
  displayName?: string;

  /** Null takes the rider off the leaderboards. */
  @IsOptional()
  @MaxLength(200)
  @IsString()
  neighbourhoodId?: string | null;
}
