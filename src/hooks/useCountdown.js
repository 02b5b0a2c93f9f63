import { useEffect, useState } from 'react';

/** Returns the whole seconds that are left of `durationSeconds`, and a function that restarts them. */
export default function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((currentTime - startTime) / 1000),
  );
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [remainingSeconds, () => setStartTime(Date.now())];
}
