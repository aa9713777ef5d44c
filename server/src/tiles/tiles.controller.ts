import { hash } from 'node:crypto';

import { Controller, Get, HttpStatus, Param, Res } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import type { Response } from 'express';

import { Public } from '../auth/auth.decorators.ts';
import { TileCoordinatesDto } from './dto/tile-coordinates.dto.ts';
import { TilesService } from './tiles.service.ts';

const TILE_CONTENT_TYPE = 'application/vnd.mapbox-vector-tile';

// A map renderer sends no client id, so only the limit per IP address applies.
@SkipThrottle({ default: true })
@Public()
@Controller('v1/tiles')
export class TilesController {
  constructor(private readonly tiles: TilesService) {}

  @Get(':z/:x/:y')
  @ApiProduces(TILE_CONTENT_TYPE)
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  @ApiNoContentResponse({ description: 'The tile is empty.' })
  async sendTile(
    @Param() coordinates: TileCoordinatesDto,
    @Res() response: Response,
  ): Promise<void> {
    const tile = await this.tiles.findTile(coordinates);
    if (!tile) {
      response.status(HttpStatus.NO_CONTENT).end();
      return;
    }
    response
      .type(TILE_CONTENT_TYPE)
      .set({ 'Content-Encoding': 'gzip', 'Cache-Control': 'public, max-age=3600' })
      .set('ETag', `"${hash('md5', tile.data)}"`)
      .send(tile.data);
  }
}
