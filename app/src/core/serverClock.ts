import {create} from 'zustand';
import {disk, inBackground} from './disk';

const KEY = 'clockOffset';
const LEAST_CHANGE = 1000;

/** Milliseconds that the server's clock is ahead of the phone's. */
export const useClockOffset = create<number>(() => 0);

/** The time by the server's clock, offline too. Use it in place of `Date.now()`. */
export function serverNow(): number {
  return Date.now() + useClockOffset.getState();
}

export async function restoreClock(): Promise<void> {
  useClockOffset.setState((await disk.read<number>(KEY)) ?? 0);
}

/** The server read its clock at some point between `sentAt` and now. */
export function noteServerTime(serverTime: number, sentAt: number): void {
  const doubt = Math.abs(Date.now() - sentAt) / 2;
  const offset = Math.round(serverTime - Date.now() + doubt);
  if (Math.abs(offset - useClockOffset.getState()) > doubt + LEAST_CHANGE) {
    useClockOffset.setState(offset);
    inBackground(disk.write(KEY, offset));
  }
}
