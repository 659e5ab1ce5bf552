import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';

const refusal = responseCode =>
  responseCode && Object.assign(new Error('No'), {responseCode});

/** A real SMTP server. `post` holds what it was asked and what it took, and sets how it behaves. */
export async function startMailServer() {
  const post = {
    down: false,
    refusesWith: 0,
    hangsFor: () => false,
    asked: [],
    mails: [],
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({username, password}, _session, done) =>
      password === 'p@ss word'
        ? done(null, {user: username})
        : done(new Error('Wrong password')),
    onConnect: (_session, done) => done(refusal(post.down && 421)),
    onRcptTo({address}, _session, done) {
      post.asked.push(address);
      if (!post.hangsFor(address)) done(refusal(post.refusesWith));
    },
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => {
        post.mails.push(mail);
        done();
      }),
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));
  return {
    post,
    SMTP_URL: `smtp://studio:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`,
  };
}
