import {create} from 'zustand';

interface Connection {
  /** What the phone says about its network. */
  hasNetwork: boolean;
  /** Whether the server answered last time: Wi-Fi may pass nothing. */
  serverAnswers: boolean;
  /** The socket is open and has joined my tribes. */
  live: boolean;
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  live: false,
}));

export function isOnline({hasNetwork, serverAnswers}: Connection): boolean {
  return hasNetwork && serverAnswers;
}

/** Both signs agree, so a request is known to fail. Either alone may be wrong. */
export function isCutOff(): boolean {
  const {hasNetwork, serverAnswers} = useConnection.getState();
  return !hasNetwork && !serverAnswers;
}

export function useIsOnline(): boolean {
  return useConnection(isOnline);
}
