import { Body, Controller, Get, Param, ParseUUIDPipe, Put, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import { CurrentUser, Public } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { BoundingBoxQueryDto } from '../common/dto/bounding-box-query.dto.ts';
import { HazardReportDto, HazardVoteDto } from './dto/hazard-request.dto.ts';
import { HazardDto, HazardListDto } from './dto/hazard.dto.ts';
import { HazardStreamService } from './hazard-stream.service.ts';
import { HazardsService } from './hazards.service.ts';

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  // These two stop the compression middleware and a reverse proxy from buffering events.
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
  // A kept-alive socket would delay the shutdown after its stream has ended.
  Connection: 'close',
};

@Controller('v1/hazards')
export class HazardsController {
  constructor(
    private readonly hazards: HazardsService,
    private readonly stream: HazardStreamService,
  ) {}

  @Public()
  @Get()
  listHazards(@Query() { bbox }: BoundingBoxQueryDto): Promise<HazardListDto> {
    return this.hazards.listActiveHazards(bbox);
  }

  @Public()
  @Get('events')
  @ApiOkResponse({
    description: 'Server-sent events. The data of each is a changed `HazardDto`.',
    content: { 'text/event-stream': { schema: { type: 'string' } } },
  })
  streamHazards(@Query() { bbox }: BoundingBoxQueryDto, @Res() response: Response): void {
    // Nest's @Sse() queues events for a slow client without a limit.
    this.stream.addClient(response.set(STREAM_HEADERS), bbox);
  }

  @Put(':id')
  reportHazard(
    @Param('id', ParseUUIDPipe) id: string,
    @CurrentUser() user: SessionUser,
    @Body() report: HazardReportDto,
  ): Promise<HazardDto> {
    return this.hazards.reportHazard(id, user.id, report);
  }

  @Put(':id/vote')
  voteOnHazard(
    @Param('id', ParseUUIDPipe) id: string,
    @CurrentUser() user: SessionUser,
    @Body() vote: HazardVoteDto,
  ): Promise<HazardDto> {
    return this.hazards.voteOnHazard(id, user.id, vote);
  }

  @Put(':id/flag')
  flagHazard(
    @Param('id', ParseUUIDPipe) id: string,
    @CurrentUser() user: SessionUser,
  ): Promise<HazardDto> {
    return this.hazards.flagHazard(id, user.id);
  }
}
