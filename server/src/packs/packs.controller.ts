import { pipeline } from 'node:stream/promises';

import { Controller, Get, HttpStatus, Logger, Param, Req, Res } from '@nestjs/common';
import { ApiHeader, ApiOkResponse, ApiPartialContentResponse, ApiProduces } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { Request, Response } from 'express';

import { Public } from '../auth/auth.decorators.ts';
import { ApiError } from '../common/api-error.ts';
import { PackListDto, PackVersionDto } from './dto/pack.dto.ts';
import { PacksService } from './packs.service.ts';

const PACK_CONTENT_TYPE = 'application/vnd.pmtiles';
const BINARY_RESPONSE = { schema: { type: 'string', format: 'binary' } };

@Public()
@Controller('v1/packs')
export class PacksController {
  private readonly logger = new Logger(PacksController.name);

  constructor(private readonly packs: PacksService) {}

  @Get()
  async listPacks(): Promise<PackListDto> {
    return { items: await this.packs.listPacks() };
  }

  /** Sends one immutable version of a pack, or one byte range of it. */
  // A download sends no client id, so only the limit per IP address applies.
  @SkipThrottle({ default: true })
  @Get(':id/versions/:md5')
  @ApiHeader({ name: 'Range', required: false, example: 'bytes=0-1048575' })
  @ApiProduces(PACK_CONTENT_TYPE)
  @ApiOkResponse(BINARY_RESPONSE)
  @ApiPartialContentResponse(BINARY_RESPONSE)
  async sendPack(
    @Param() version: PackVersionDto,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const sizeBytes = await this.packs.getSizeBytes(version);
    const ranges = request.range(sizeBytes);
    if (typeof ranges === 'number') {
      response.set('Content-Range', `bytes */${sizeBytes}`);
      throw new ApiError(
        HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
        'RANGE_NOT_SATISFIABLE',
        `Range must be bytes=start-end with start below ${sizeBytes}`,
      );
    }

    const { start, end } = ranges?.[0] ?? { start: 0, end: sizeBytes - 1 };
    if (ranges) {
      response
        .status(HttpStatus.PARTIAL_CONTENT)
        .set('Content-Range', `bytes ${start}-${end}/${sizeBytes}`);
    }
    response.type(PACK_CONTENT_TYPE).set({
      'Accept-Ranges': 'bytes',
      // no-transform turns off compression, which would change the byte offsets.
      'Cache-Control': 'public, max-age=31536000, immutable, no-transform',
      'Content-Length': end - start + 1,
    });
    // A failed pipeline closes the connection, so no error response can follow.
    await pipeline(this.packs.streamBytes(version, start, end), response).catch((error: Error) =>
      this.logger.warn(`The download of pack ${version.id} ended early: ${error.message}`),
    );
  }
}
