import { ApiProperty } from '@nestjs/swagger';

import {
  HAZARD_STATUSES,
  HAZARD_TYPES,
  type HazardStatus,
  type HazardType,
} from '../../../../core/hazards/hazard.ts';

/** A hazard as everyone sees it. It never names its reporter. */
export class HazardDto {
  id!: string;

  @ApiProperty({ enum: HAZARD_TYPES })
  type!: HazardType;

  lat!: number;
  lng!: number;
  note!: string | null;
  confirms!: number;

  /** The part of `confirms` that came from riders other than the reporter. */
  peerConfirms!: number;

  dismisses!: number;
  flags!: number;

  @ApiProperty({ enum: HAZARD_STATUSES })
  status!: HazardStatus;

  /** Increases with each change, so that a client can ignore an outdated copy. */
  revision!: number;

  createdAt!: Date;

  /** Equals `createdAt` until the first confirmation. */
  lastConfirmedAt!: Date;
}

export class HazardListDto {
  /** Most recently confirmed first. */
  items!: HazardDto[];

  /** True if the box holds more hazards than one response may. */
  isTruncated!: boolean;
}
