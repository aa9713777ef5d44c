import { IsOptional, Matches } from 'class-validator';

export class PageQueryDto {
  /** The `nextCursor` of the previous page. */
  @IsOptional()
  @Matches(/^\d{1,18}$/, { message: 'cursor must be the nextCursor of a page' })
  cursor?: string;
}
