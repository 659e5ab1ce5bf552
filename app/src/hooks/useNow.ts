import {focusManager} from '@tanstack/react-query';
import {startTransition, useEffect, useState} from 'react';
import {serverNow, useClockOffset} from '../core/serverClock';
import {stopAll} from '../core/stopAll';

/** The server's time. It ticks on whole multiples of `stepMs`, so a window opens on the dot. */
export function useNow(stepMs = 10_000): number {
  const [now, setNow] = useState(serverNow);
  const [mountedAt] = useState(now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const waitFrom = (time: number): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, stepMs - (time % stepMs));
    };
    const tick = (): void => {
      const time = serverNow();
      // A tap must not wait behind this redraw.
      startTransition(() => setNow(time));
      waitFrom(time);
    };
    // A tick at every mount would draw each screen twice.
    const time = serverNow();
    if (Math.floor(time / stepMs) === Math.floor(mountedAt / stepMs))
      waitFrom(time);
    else tick();
    return stopAll([
      // Timers stand still in the background.
      focusManager.subscribe(tick),
      useClockOffset.subscribe(tick),
      () => clearTimeout(timer),
    ]);
  }, [mountedAt, stepMs]);
  return now;
}
