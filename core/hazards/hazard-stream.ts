/** The server writes to each event stream this often, so that a client can detect a dead one. */
export const HEARTBEAT_INTERVAL_MS = 15_000;
