// The phone's connection, between the app and the real server.
import axios, {AxiosHeaders} from 'axios';
import NodeWebSocket from 'ws';
import {setConnected} from './native/netInfo';

type State = 'good' | 'airplane' | 'passesNothing' | 'signInPage';

const reachServer = axios.getAdapter('fetch');
const sockets = new Set<NodeWebSocket>();
let state: State = 'good';
let faults = [];
let timeOuts = [];

const hang = () =>
  new Promise((_, reject) => timeOuts.push(() => reject(new Error('timeout'))));

export const signal = {
  /** What the app has tried to send, such as `POST /classes/<id>/booking`. */
  requests: [] as string[],

  /** Any change also times out the requests that were hanging. */
  set(next: State) {
    state = next;
    timeOuts.forEach(timeOut => timeOut());
    timeOuts = [];
    if (next !== 'good') sockets.forEach(socket => socket.terminate());
    setConnected(next !== 'airplane');
  },

  /** The next such request reaches the server, and its reply is lost. */
  loseReply(pattern: RegExp) {
    faults.push({pattern, reply: () => Promise.reject(new Error('reset'))});
  },

  /** The next such request reaches the server; its reply waits for `release`. */
  holdReply(pattern: RegExp) {
    let release, markHandled;
    const released = new Promise(resolve => (release = resolve));
    const handled = new Promise(resolve => (markHandled = resolve));
    faults.push({
      pattern,
      reply(response) {
        markHandled();
        return Promise.race([released.then(() => response), hang()]);
      },
    });
    return {handled, release};
  },
};

axios.defaults.adapter = async config => {
  const request = `${config.method.toUpperCase()} ${config.url}`;
  signal.requests.push(request);
  if (state === 'airplane') throw new Error('no network');
  if (state === 'passesNothing') return hang();
  if (state === 'signInPage') {
    const headers = new AxiosHeaders({'content-type': 'text/html'});
    return {status: 200, headers, data: '<h1>Free Wi-Fi</h1>', config};
  }
  const fault = faults.find(({pattern}) => pattern.test(request));
  faults = faults.filter(other => other !== fault);
  const response = await reachServer(config);
  return fault ? fault.reply(response) : response;
};

global.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    // A phone's socket follows an error with `close` and throws nothing.
    this.on('error', () => {});
    this.on('close', () => sockets.delete(this));
    if (state !== 'good') setImmediate(() => this.terminate());
  }
};

beforeEach(() => {
  faults = [];
  signal.requests = [];
  signal.set('good');
});
