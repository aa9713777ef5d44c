import { IsString, IsUUID, Length } from 'class-validator';

import { TEXT_LIMITS } from '../../../../core/text-limits.ts';
import { TrimText } from '../../common/transformers.ts';

export class NewCommentDto {
  @IsUUID()
  postId!: string;

  @TrimText()
  @Length(TEXT_LIMITS.comment.min, TEXT_LIMITS.comment.max)
  @IsString()
  text!: string;
}

export class CommentDto {
  id!: string;
  postId!: string;
  authorId!: string;
  authorName!: string;
  text!: string;
  createdAt!: Date;
}

export class CommentListDto {
  items!: CommentDto[];
  nextCursor?: string;
}
