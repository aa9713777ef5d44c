import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline } from '../../../core/geo/polyline.ts';
import { interpolateValue } from '../../../core/graph/interpolate-value.ts';
import type { TrackPoint } from '../../../core/track/track-point.ts';

const SPEEDS = [30, 100, 300, 10];
const FRAME_INTERVAL_MS = 50;

export interface Replay {
  elapsedS: number;
  durationS: number;
  offsetM: number;
  position: LatLng;
  isPlaying: boolean;
  /** Seconds of the ride per second of replay. */
  speed: number;
  togglePlaying: () => void;
  pause: () => void;
  seek: (elapsedS: number) => void;
  cycleSpeed: () => void;
}

/** Plays `track` back by its own timestamps. `track` must not change while mounted. */
export function useReplay(track: readonly TrackPoint[]): Replay {
  const [{ line, timesS }] = useState(() => ({
    line: measurePolyline(track),
    timesS: track.map(({ t }) => (t - track[0].t) / 1000),
  }));
  const [elapsedS, setElapsedS] = useState(0);
  const [isPaused, setIsPaused] = useState(true);
  const [speedIndex, setSpeedIndex] = useState(0);

  const durationS = timesS[timesS.length - 1];
  const speed = SPEEDS[speedIndex];
  const isPlaying = useIsFocused() && !isPaused && elapsedS < durationS;
  const offsetM = interpolateValue(timesS, line.offsetsM, elapsedS);

  useEffect(() => {
    if (!isPlaying) return;
    const stepS = (speed * FRAME_INTERVAL_MS) / 1000;
    const timer = setInterval(
      () => setElapsedS((currentS) => Math.min(currentS + stepS, durationS)),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, speed, durationS]);

  return {
    elapsedS,
    durationS,
    offsetM,
    position: getPointAtOffset(line, offsetM),
    isPlaying,
    speed,
    togglePlaying: () => {
      if (elapsedS >= durationS) setElapsedS(0);
      setIsPaused(isPlaying);
    },
    pause: () => setIsPaused(true),
    seek: setElapsedS,
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % SPEEDS.length),
  };
}
