import type {
  ClientMessage,
  LiveEvent,
  ServerMessage,
} from '@group-fitness/domain/api/live';
import {CLOSE_UNAUTHORIZED, LIVE_PATH} from '@group-fitness/domain/protocol';
import {useConnection} from '../../core/connection';
import {expireToken} from '../../core/signedIn';
import {serverUrl} from '../../device/serverUrl';
import {backoff} from '../../utils/turns';

const PING_EVERY = 25_000;
const ANSWER_WITHIN = 10_000;

interface Listeners {
  onEvent: (event: LiveEvent) => void;
  /** Events arrive from now on; earlier ones may have been missed. */
  onJoined: () => void;
}

/** One sign-in's socket, which opens again whenever it drops. */
export class LiveSocket {
  private socket?: WebSocket;
  private tribeIds: string[] = [];
  private failures = 0;
  /** For each ping under way, whether joins went before it. The server answers in order. */
  private pings: boolean[] = [];
  /** The next ping, the deadline for an answer, or the next try. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly token: string,
    private readonly listeners: Listeners,
  ) {}

  follow(tribeIds: string[]): void {
    const hasNew = tribeIds.some(id => !this.tribeIds.includes(id));
    this.tribeIds = tribeIds;
    if (hasNew) this.join();
  }

  /** Joining a tribe again is harmless. */
  join(): void {
    for (const tribeId of this.tribeIds) this.send({type: 'join', tribeId});
    this.ping(true);
  }

  /** Connects now, or checks that the link is still alive. */
  wake(): void {
    if (this.socket) this.ping(false);
    else this.connect();
  }

  /** Gives the link up, and tries again later. */
  drop(): void {
    this.close();
    this.after(backoff(this.failures++), () => this.connect());
  }

  close(): void {
    const {socket} = this;
    this.socket = undefined;
    this.pings = [];
    clearTimeout(this.timer);
    socket?.close();
    useConnection.setState({live: false});
  }

  private connect(): void {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    this.socket = socket;
    this.after(ANSWER_WITHIN, () => this.drop());
    socket.onopen = () => {
      if (socket !== this.socket) return;
      this.send({type: 'auth', token: this.token});
      this.join();
    };
    socket.onmessage = ({data}) => {
      if (socket === this.socket)
        this.receive(JSON.parse(data as string) as ServerMessage);
    };
    socket.onclose = ({code}) => {
      if (socket !== this.socket) return;
      this.drop();
      if (code === CLOSE_UNAUTHORIZED) expireToken(this.token);
    };
  }

  private receive(message: ServerMessage): void {
    if (message.type === 'joined' || message.type === 'error') return;
    if (message.type !== 'pong') return this.listeners.onEvent(message);
    const followsJoins = this.pings.shift();
    this.failures = 0;
    if (this.pings.length === 0) this.after(PING_EVERY, () => this.ping(false));
    useConnection.setState({live: true, serverAnswers: true});
    if (followsJoins) this.listeners.onJoined();
  }

  private ping(followsJoins: boolean): void {
    if (!this.send({type: 'ping'})) return;
    if (this.pings.push(followsJoins) === 1)
      this.after(ANSWER_WITHIN, () => this.drop());
  }

  private send(message: ClientMessage): boolean {
    if (this.socket?.readyState !== WebSocket.OPEN) return false;
    this.socket.send(JSON.stringify(message));
    return true;
  }

  private after(ms: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, ms);
  }
}
