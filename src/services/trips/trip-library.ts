import type { RouteMode } from '../../../core/routing/route-request.ts';
import type { TrackPoint } from '../../../core/track/track-point.ts';
import type { WriteQueue } from '../../api/write-queue/write-queue.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import type { SessionManager } from '../session/session-manager.ts';

interface Dependencies extends RuntimeBase {
  session: SessionManager;
  writeQueue: WriteQueue;
}

export interface RecordedTrip {
  /** A UUID. Saving the same id again replaces the trip. */
  id: string;
  /** Absent for a ride without a planned route. */
  mode?: RouteMode;
  routeId?: string;
  track: TrackPoint[];
}

export class TripLibrary implements RuntimeProcess {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}

  /** Resolves once the trip is stored on the phone. */
  async saveTrip(trip: RecordedTrip): Promise<void> {
    await this.dependencies.services.files.write(`trips-v1/${trip.id}.json`, JSON.stringify(trip));
  }
}
