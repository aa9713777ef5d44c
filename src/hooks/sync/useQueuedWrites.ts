import {
  filterWrites,
  type QueuedWrite,
  type WriteKind,
} from '../../api/write-queue/queued-write.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';

/** Returns the rider's unsent writes of one kind, oldest first, refused ones included. */
export function useQueuedWrites<Payload>(kind: WriteKind<Payload>): QueuedWrite<Payload>[] {
  return filterWrites(useAppSelector(selectOwnWrites), kind);
}
