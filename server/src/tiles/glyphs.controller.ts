import { Controller, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';

import { Public } from '../auth/auth.decorators.ts';
import { GlyphRangeDto } from './dto/glyph-range.dto.ts';
import { readGlyphRange } from './glyphs.ts';

const GLYPH_CONTENT_TYPE = 'application/x-protobuf';

// A map renderer sends no client id, so only the limit per IP address applies.
@SkipThrottle({ default: true })
@Public()
@Controller('v1/glyphs')
export class GlyphsController {
  @Get(':font/:range')
  @Header('Cache-Control', 'public, max-age=604800')
  @ApiProduces(GLYPH_CONTENT_TYPE)
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async getGlyphRange(@Param() { range }: GlyphRangeDto): Promise<StreamableFile> {
    return new StreamableFile(await readGlyphRange(range), { type: GLYPH_CONTENT_TYPE });
  }
}
