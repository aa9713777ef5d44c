import { readData } from '../../api/api-client.ts';
import { FLAG_WRITE, REPORT_WRITE, VOTE_WRITE } from '../../api/hazards/hazard-writes.ts';
import type { WriteQueue } from '../../api/write-queue/write-queue.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import { receiveHazard, type Hazard } from '../../store/hazards/hazards-slice.ts';

export function registerHazardSenders(writeQueue: WriteQueue, { api, store }: RuntimeBase): void {
  async function storeResponse(call: Promise<{ data?: Hazard }>): Promise<void> {
    store.dispatch(receiveHazard(await readData(call)));
  }

  writeQueue.register(REPORT_WRITE, {
    send: ({ payload: { id, ...report }, createdAt }) => {
      const body = { ...report, createdAt };
      return storeResponse(api.PUT('/v1/hazards/{id}', { params: { path: { id } }, body }));
    },
  });
  writeQueue.register(VOTE_WRITE, {
    send: ({ payload: { id, vote }, createdAt }) => {
      const body = { vote, at: createdAt };
      return storeResponse(api.PUT('/v1/hazards/{id}/vote', { params: { path: { id } }, body }));
    },
  });
  writeQueue.register(FLAG_WRITE, {
    send: ({ payload: { id } }) =>
      storeResponse(api.PUT('/v1/hazards/{id}/flag', { params: { path: { id } } })),
  });
}
