const DEFAULT_FERRY_SPEED_MPS = 2.5;

const DURATION_PATTERNS = [
  /^(?<minutes>\d+)$/,
  /^(?<hours>\d+):(?<minutes>\d+)(:(?<seconds>\d+))?$/,
  /^PT((?<hours>\d+)H)?((?<minutes>\d+)M)?((?<seconds>\d+)S)?$/,
];

/** Returns the crossing time from a `duration` tag, or from the length without a valid one. */
export function getFerryDurationS(duration: string | undefined, lengthM: number): number {
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(duration ?? '')).find(Boolean);
  const { hours = 0, minutes = 0, seconds = 0 } = match?.groups ?? {};
  const durationS = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return durationS || lengthM / DEFAULT_FERRY_SPEED_MPS;
}
