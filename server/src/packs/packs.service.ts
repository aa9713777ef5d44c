import { Readable } from 'node:stream';

import { HttpStatus, Injectable } from '@nestjs/common';

import { ApiError } from '../common/api-error.ts';
import type { PackDto, PackVersionDto } from './dto/pack.dto.ts';
import { PacksRepository } from './packs.repository.ts';

@Injectable()
export class PacksService {
  constructor(private readonly repository: PacksRepository) {}

  listPacks(): Promise<PackDto[]> {
    return this.repository.listPacks();
  }

  async getSizeBytes(version: PackVersionDto): Promise<number> {
    const sizeBytes = await this.repository.findSizeBytes(version);
    if (sizeBytes === undefined) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'PACK_NOT_FOUND', 'No pack has this id and md5');
    }
    return sizeBytes;
  }

  /** Streams the bytes from `start` to `end`, both included, as fast as the client reads them. */
  streamBytes(version: PackVersionDto, start: number, end: number): Readable {
    return Readable.from(this.repository.readBytes(version, start, end), { objectMode: false });
  }
}
