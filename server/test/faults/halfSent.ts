import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {PASSWORD} from '../world';

/** A request that the server has begun, on a connection whose client never hangs up. */
export async function halfSentSignUp(url) {
  const open = () => connect(new URL(url).port, '127.0.0.1');
  const body = JSON.stringify({
    email: 'late@example.com',
    password: PASSWORD,
    name: 'Late Lena',
  });
  const socket = open();
  socket.write(
    [
      'POST /api/v1/auth/sign-up HTTP/1.1',
      'host: localhost',
      'content-type: application/json',
      `content-length: ${body.length}`,
      'expect: 100-continue',
      '\r\n',
    ].join('\r\n'),
  );
  await once(socket, 'readable');
  socket.read();

  return {
    finish: () => socket.write(body),
    /** Everything after "100 Continue", once the server has hung up. */
    received: text(socket),
    /** Waits until the server takes no new connections. */
    async untilRefused() {
      for (let refused = false; !refused;) {
        const probe = open();
        refused = await once(probe, 'connect').then(
          () => false,
          () => true,
        );
        probe.destroy();
      }
    },
  };
}
