export class BlockedRiderDto {
  id!: string;
  displayName!: string;
}

export class BlockedRiderListDto {
  items!: BlockedRiderDto[];
}
