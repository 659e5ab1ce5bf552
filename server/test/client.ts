import {once} from 'node:events';
import WebSocket from 'ws';

/** Calls the API over HTTP, as one person or (without a token) as nobody. */
export function client(url: string, token?: string, onReply?) {
  /** Gives `{status, body, headers}`; the body is JSON or bytes. A FormData is sent as multipart. */
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const {status, headers} = response;
    const answer = headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    onReply?.({
      method,
      url: path,
      status,
      type: headers.get('content-type') ?? undefined,
      body: answer,
    });
    return {status, headers, body: answer};
  }

  const succeed = method => async (path: string, body?: unknown) => {
    const reply = await send(method, path, body);
    if (reply.status >= 300)
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    return reply.body;
  };

  return {
    token,
    send,
    /** Such as "201" or "409 class_full". */
    async outcome(method: string, path: string, body?: unknown) {
      const reply = await send(method, path, body);
      return reply.status < 400
        ? `${reply.status}`
        : `${reply.status} ${reply.body.code}`;
    },
    // These give the body, and throw on a refusal.
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
    listen: (...tribeIds: string[]) => listen(url, token, tribeIds),
  };
}

/** An open live socket. `await settled()` gives everything that it has been sent so far. */
async function listen(url, token, tribeIds) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/live`);
  const messages = [];
  let ponged = () => {};
  socket.on('message', data => {
    const message = JSON.parse(data);
    if (message.type === 'pong') ponged();
    else messages.push(message);
  });
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const send = message => socket.send(JSON.stringify(message));
  async function settled() {
    send({type: 'ping'});
    await Promise.race([closed, new Promise(resolve => (ponged = resolve))]);
    return messages;
  }
  send({type: 'auth', token});
  for (const tribeId of tribeIds) send({type: 'join', tribeId});
  await settled();
  return {socket, messages, settled, closed};
}
