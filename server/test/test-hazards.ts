import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { createParser } from 'eventsource-parser';
import { onTestFinished } from 'vitest';

import type { HazardVote } from '../../core/hazards/hazard.ts';
import type { HazardDto } from '../src/hazards/dto/hazard.dto.ts';
import { createRiders } from './test-rides.ts';
import type { TestRider, TestServer } from './test-server.ts';

export const WORLD_BOX = '-180,-90,180,90';
export const POTHOLE = { type: 'pothole', lat: 60.17, lng: 24.94 };

interface TestStream {
  hazards: HazardDto[];
  closed: Promise<unknown>;
}

export async function reportHazard(rider: TestRider, fields: object = {}): Promise<HazardDto> {
  const request = rider.request.put(`/v1/hazards/${randomUUID()}`);
  return (await request.send({ ...POTHOLE, ...fields }).expect(200)).body;
}

export async function castVote(
  rider: TestRider,
  id: string,
  vote: HazardVote,
  at?: Date,
): Promise<HazardDto> {
  return (await rider.request.put(`/v1/hazards/${id}/vote`).send({ vote, at }).expect(200)).body;
}

/** Casts `count` concurrent votes, each by a new rider. */
export async function castVotes(
  server: TestServer,
  id: string,
  vote: HazardVote,
  count: number,
): Promise<void> {
  const riders = await createRiders(server, count);
  await Promise.all(riders.map((rider) => castVote(rider, id, vote)));
}

export async function findListedHazard(
  server: TestServer,
  id: string,
  bbox = WORLD_BOX,
): Promise<HazardDto | undefined> {
  const { body } = await server.request.get('/v1/hazards').query({ bbox }).expect(200);
  return (body.items as HazardDto[]).find((hazard) => hazard.id === id);
}

/** Collects a stream's events until the end of the current test. */
export async function openHazardStream(server: TestServer, bbox = WORLD_BOX): Promise<TestStream> {
  const url = `${server.url}/v1/hazards/events?bbox=${bbox}`;
  const request = get(url, { headers: { 'Accept-Encoding': 'gzip' } });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  onTestFinished(() => void response.destroy());

  const hazards: HazardDto[] = [];
  const parser = createParser({ onEvent: ({ data }) => hazards.push(JSON.parse(data)) });
  response.setEncoding('utf8').on('data', (text: string) => parser.feed(text));
  return { hazards, closed: new Promise((resolve) => response.on('close', resolve)) };
}
