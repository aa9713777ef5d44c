import { ApiProperty } from '@nestjs/swagger';
import { IsIn, IsOptional, IsString, IsUUID, MaxLength } from 'class-validator';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { REACTION_EMOJIS, type ReactionEmoji } from '../../../../core/trips/reactions.ts';
import { TrimText } from '../../common/transformers.ts';
import { SharedRideDto } from '../../trips/dto/shared-ride.dto.ts';

export class NewPostDto {
  @IsUUID()
  tripId!: string;

  @IsOptional()
  @TrimText()
  @MaxLength(TEXT_LIMITS.caption.max)
  @IsString()
  caption?: string;
}

export class ReactionDto {
  @ApiProperty({ enum: REACTION_EMOJIS })
  @IsIn(REACTION_EMOJIS)
  emoji!: ReactionEmoji;
}

export class PostDto {
  id!: string;
  tripId!: string;
  authorId!: string;
  authorName!: string;
  caption!: string;
  ride!: SharedRideDto;
  likeCount!: number;

  /** True if the requesting rider likes the post. */
  isLiked!: boolean;

  /** The number of riders for each emoji that has any. */
  @ApiProperty({ type: 'object', additionalProperties: { type: 'number' } })
  reactions!: Record<string, number>;

  @ApiProperty({ enum: REACTION_EMOJIS, nullable: true })
  ownReaction!: ReactionEmoji | null;

  commentCount!: number;

  /** Truncated to the hour, because a ride is often shared the moment it ends. */
  createdAt!: Date;
}

export class PostListDto {
  items!: PostDto[];
  nextCursor?: string;
}
