import { SingleBar } from 'cli-progress';

import type { ProgressListener } from '../region-import/build-region-data.ts';

/** How often the bar is repeated when the output is a log instead of a terminal. */
const LOG_INTERVAL_MS = 30_000;

/** Shows a progress bar on standard error while `operation` runs. */
export async function runWithProgress<T>(
  operation: (onProgress: ProgressListener) => Promise<T>,
): Promise<T> {
  const bar = new SingleBar({
    format: '{bar} {percentage}% {stage}',
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
  });
  let previousStage = 'Starting';
  bar.start(1, 0, { stage: previousStage });

  return operation((stage, fraction) => {
    bar.update(fraction, { stage });
    // A synchronous stage blocks the timer with which the bar redraws itself.
    if (stage !== previousStage) bar.render();
    previousStage = stage;
  }).finally(() => bar.stop());
}
