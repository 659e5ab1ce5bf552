const ONLINE = {type: 'wifi', isConnected: true, isInternetReachable: true};
const OFFLINE = {type: 'none', isConnected: false, isInternetReachable: false};

const listeners = new Set();
let state = ONLINE;

export function setNetInfoState(next) {
  state = next;
  listeners.forEach(listener => listener(state));
}

/** Turns airplane mode off (true) or on (false). */
export const setConnected = connected =>
  setNetInfoState(connected ? ONLINE : OFFLINE);

export const resetConnection = () => setConnected(true);

export default {
  configure: jest.fn(),
  fetch: async () => state,
  refresh: jest.fn(async () => state),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
