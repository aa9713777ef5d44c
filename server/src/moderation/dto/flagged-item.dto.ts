import { ApiProperty } from '@nestjs/swagger';
import { IsIn, IsUUID } from 'class-validator';

import { HazardDto } from '../../hazards/dto/hazard.dto.ts';

const FLAGGED_KINDS = ['hazard', 'post', 'comment'] as const;
export type FlaggedKind = (typeof FLAGGED_KINDS)[number];

export class FlaggedItemKeyDto {
  @ApiProperty({ enum: FLAGGED_KINDS })
  @IsIn(FLAGGED_KINDS)
  kind!: FlaggedKind;

  @IsUUID()
  id!: string;
}

export class FlaggedItemDto extends FlaggedItemKeyDto {
  flags!: number;
  isHidden!: boolean;
  createdAt!: Date;

  /** The note, caption or comment. It may be empty. */
  text!: string;

  /** Null for a hazard, whose reporter stays anonymous. */
  authorName!: string | null;

  /** For a comment, the author of its post. */
  postAuthorName?: string;

  /** For a comment, the caption of its post. */
  postCaption?: string;

  hazard?: HazardDto;

  /** For a hazard, the nearest named street. */
  streetName?: string;
}

export class FlaggedItemListDto {
  /** Items that await a decision come first, the most flagged at the top. */
  items!: FlaggedItemDto[];
}
