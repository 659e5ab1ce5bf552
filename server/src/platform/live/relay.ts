// Servers that share a PostgreSQL database hear each other's signals through it.
import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import pLimit from 'p-limit';
import pg from 'pg';
import type {Signal} from '../bus';
import {connectionTo} from '../database/postgres';
import {inBatches} from '../database/values';
import type {Services} from '../services';

const CHANNEL = 'signals';
/** A notification holds 8,000 bytes, and signals are ASCII. */
const MAX_PAYLOAD = 7800;
const PEOPLE_PER_MESSAGE = 100;
const RETRY_AFTER = 1000;

function inHundreds(ids: string[]): string[][] {
  return [...inBatches(ids, PEOPLE_PER_MESSAGE)];
}

/** What other servers' sockets need of a signal, in parts that fit. */
function partsOf(signal: Signal): Signal[] {
  if (signal.kind === 'access')
    return inHundreds(signal.userIds).map(userIds => ({...signal, userIds}));
  if (signal.kind === 'missed' && signal.everywhere) return [signal];
  if (!('to' in signal)) return [];
  return 'userIds' in signal.to
    ? inHundreds(signal.to.userIds).map(userIds => ({...signal, to: {userIds}}))
    : [signal];
}

/** Each notification costs every server a wake-up, so signals that wait together share one, a line each. */
function packed(prefix: string, lines: string[]): string[] {
  const payloads = [];
  let payload = prefix;
  for (const line of lines) {
    if (payload.length + line.length > MAX_PAYLOAD) {
      payloads.push(payload);
      payload = prefix;
    }
    payload += `\n${line}`;
  }
  return [...payloads, payload];
}

/** Returns the function that stops it. */
export async function relaySignals(
  url: string,
  {bus, log, read}: Services,
): Promise<() => Promise<void>> {
  const prefix = randomUUID();
  const heard = new WeakSet<Signal>();
  const unsent: string[] = [];
  const oneAtATime = pLimit(1);
  let listener: pg.Client | undefined;
  let stopped = false;

  async function sendUnsent(): Promise<void> {
    if (unsent.length === 0) return;
    try {
      await read.run({
        sql: `select pg_notify('${CHANNEL}', unnest($1::text[]))`,
        parameters: [packed(prefix, unsent.splice(0))],
      });
    } catch (err) {
      log.error({err}, 'signals not relayed');
      // The other servers are told to look again, as soon as they can be told.
      unsent.splice(0, Infinity, JSON.stringify({kind: 'missed'}));
      setTimeout(sendSoon, RETRY_AFTER).unref();
    }
  }

  function sendSoon(): void {
    if (!stopped && oneAtATime.pendingCount === 0) void oneAtATime(sendUnsent);
  }

  function hear({payload}: pg.Notification): void {
    if (!payload || payload.startsWith(prefix)) return;
    for (const line of payload.split('\n').slice(1)) {
      const signal = JSON.parse(line) as Signal;
      heard.add(signal);
      bus.publish(signal);
    }
  }

  async function listen(): Promise<void> {
    const client = new pg.Client(connectionTo(url));
    // Its end, which follows, is what starts the next one.
    client.on('error', err => log.warn({err}, 'relay connection lost'));
    client.on('notification', hear);
    client.once('end', () => void listenAgain());
    listener = client;
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function listenAgain(): Promise<void> {
    await pause(RETRY_AFTER, undefined, {ref: false});
    if (stopped) return;
    await listen().then(
      () => bus.publish({kind: 'missed'}),
      () => listener?.end(),
    );
  }

  await listen();
  bus.subscribe(signal => {
    if (heard.has(signal)) return;
    for (const part of partsOf(signal)) unsent.push(JSON.stringify(part));
    sendSoon();
  });

  return async () => {
    stopped = true;
    await oneAtATime(sendUnsent);
    await listener?.end();
  };
}
