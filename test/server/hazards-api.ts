import { randomUUID } from 'expo-crypto';

import { containsPoint, type BoundingBox } from '../../core/geo/bounding-box.ts';
import { hasHazardExpired, type HazardVote } from '../../core/hazards/hazard.ts';
import type { Hazard } from '../../src/store/hazards/hazards-slice.ts';
import type { AccountsApi } from './accounts-api.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

type StreamController = ReadableStreamDefaultController<Uint8Array>;

export class HazardsApi {
  readonly hazardsById = new Map<string, Hazard>();
  readonly reporterIds = new Map<string, string>();
  readonly streams = new Map<StreamController, BoundingBox>();
  private readonly votesByHazardId = new Map<string, Record<string, HazardVote>>();

  constructor(router: RequestRouter, accounts: AccountsApi) {
    router.handle('get', '/v1/hazards', ({ query }) => ({
      items: [...this.hazardsById.values()].filter(
        (hazard) => hazard.status === 'active' && containsPoint(parseBox(query), hazard),
      ),
      isTruncated: false,
    }));
    router.handle('get', '/v1/hazards/events', ({ query, signal }) => {
      const start = (stream: StreamController): void => {
        this.streams.set(stream, parseBox(query));
        signal?.addEventListener('abort', () => this.closeStream(stream));
      };
      return new Response(new ReadableStream({ start }));
    });
    router.handle('put', '/v1/hazards/{id}', ({ params: { id }, body, token }) => {
      this.reporterIds.set(id, accounts.requireUser(token).id);
      return this.hazardsById.get(id) ?? this.addHazard({ ...body, id, note: body.note || null });
    });
    router.handle('put', '/v1/hazards/{id}/vote', ({ params, body, token }) =>
      this.castVote(params.id, accounts.requireUser(token).id, body.vote),
    );
    router.handle('put', '/v1/hazards/{id}/flag', ({ params, token }) => {
      accounts.requireUser(token);
      return this.updateHazard(params.id, { flags: this.requireHazard(params.id).flags + 1 });
    });
  }

  addHazard(fields: Partial<Hazard> & Pick<Hazard, 'lat' | 'lng'>): Hazard {
    const createdAt = fields.createdAt ?? new Date().toISOString();
    return this.publishHazard({
      id: randomUUID(),
      type: 'pothole',
      note: null,
      confirms: 0,
      peerConfirms: 0,
      dismisses: 0,
      flags: 0,
      status: 'active',
      revision: 1,
      createdAt,
      lastConfirmedAt: createdAt,
      ...fields,
    });
  }

  updateHazard(id: string, changes: Partial<Hazard>): Hazard {
    const hazard = this.requireHazard(id);
    return this.publishHazard({ ...hazard, revision: hazard.revision + 1, ...changes });
  }

  closeStreams(): void {
    for (const stream of this.streams.keys()) this.closeStream(stream);
  }

  private castVote(id: string, userId: string, vote: HazardVote): Hazard {
    const votesByUserId = { ...this.votesByHazardId.get(id), [userId]: vote };
    this.votesByHazardId.set(id, votesByUserId);
    const votes = Object.values(votesByUserId);
    const confirms = votes.filter((value) => value === 'confirm').length;
    const counts = { confirms, dismisses: votes.length - confirms };
    const isExpired = hasHazardExpired({ ...this.requireHazard(id), ...counts }, Date.now());
    return this.updateHazard(id, { ...counts, status: isExpired ? 'expired' : 'active' });
  }

  private requireHazard(id: string): Hazard {
    const hazard = this.hazardsById.get(id);
    if (!hazard) throw new Refusal(404, 'NOT_FOUND');
    return hazard;
  }

  private publishHazard(hazard: Hazard): Hazard {
    this.hazardsById.set(hazard.id, hazard);
    const frame = new TextEncoder().encode(`data: ${JSON.stringify(hazard)}\n\n`);
    for (const [stream, bbox] of this.streams) {
      if (containsPoint(bbox, hazard)) stream.enqueue(frame);
    }
    return hazard;
  }

  private closeStream(stream: StreamController): void {
    if (this.streams.delete(stream)) stream.close();
  }
}

function parseBox(query: URLSearchParams): BoundingBox {
  return query.get('bbox')?.split(',').map(Number) as BoundingBox;
}
