import { useEffect, useState } from 'react';

interface Countdown {
  remainingS: number;
  restart: () => void;
}

/** Counts against the clock, because timers pause while the rider is in the mail app. */
export function useCountdown(durationS: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedS = Math.max(Math.round((currentTime - startTime) / 1000), 0);
  const isRunning = elapsedS < durationS;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingS: Math.max(durationS - elapsedS, 0), restart: () => setStartTime(Date.now()) };
}
