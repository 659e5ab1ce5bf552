// Stand-ins for the two stores: a certificate chain of our own, and a Play API on loopback.
import {generateKeyPairSync, sign, verify, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import jsrsasign from 'jsrsasign';

const PEM = {
  publicKeyEncoding: {type: 'spki', format: 'pem'},
  privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
};
export const APP_ID = 'org.groupfitness.app';

function certify(name, issuer, ext) {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256', ...PEM});
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: {int: 1},
    issuer: {str: `/CN=${issuer?.name ?? name}`},
    subject: {str: `/CN=${name}`},
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: keys.publicKey,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer ?? keys).privateKey,
  }).getPEM();
  return {name, ...keys, der: new X509Certificate(pem).raw};
}

export function appleChain() {
  const authority = {extname: 'basicConstraints', cA: true};
  const marked = oid => ({extname: oid, extn: '0500'});
  const root = certify('Root', undefined, [authority]);
  const middle = certify('Middle', root, [
    authority,
    marked('1.2.840.113635.100.6.2.1'),
  ]);
  const leaf = certify('Leaf', middle, [marked('1.2.840.113635.100.6.11.1')]);
  const x5c = [leaf, middle, root].map(({der}) => der.toString('base64'));
  return {
    sign(payload) {
      const signed = [{alg: 'ES256', x5c}, payload]
        .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const signature = sign('sha256', Buffer.from(signed), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      });
      return `${signed}.${signature.toString('base64url')}`;
    },
    async settings(folder) {
      await writeFile(join(folder, 'root.cer'), root.der);
      return {
        APP_STORE_BUNDLE_ID: APP_ID,
        APP_STORE_APP_ID: '123',
        APP_STORE_ROOT_CERTIFICATES: join(folder, 'root.cer'),
        APP_STORE_CHECK_REVOCATION: 'false',
      };
    },
  };
}

export async function startPlay(folder) {
  const keys = generateKeyPairSync('rsa', {modulusLength: 2048, ...PEM});
  const play = {purchases: {}, down: false};
  const base = `/androidpublisher/v3/applications/${APP_ID}/purchases/`;

  async function answer(request) {
    if (play.down) return [503];
    if (request.url === '/token') {
      const [header, claims, signature] = new URLSearchParams(
        await text(request),
      )
        .get('assertion')
        .split('.');
      const isOurs = verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        keys.publicKey,
        Buffer.from(signature, 'base64url'),
      );
      return isOurs
        ? [200, {access_token: 'granted', expires_in: 3600}]
        : [400];
    }
    if (request.headers.authorization !== 'Bearer granted') return [401];
    const [, token, acknowledge] = /tokens\/([^:]+)(:acknowledge)?$/.exec(
      request.url,
    );
    const purchase = request.url.startsWith(base) && play.purchases[token];
    if (!purchase) return [404];
    if (acknowledge)
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return [200, acknowledge ? {} : purchase];
  }

  const server = createServer(async (request, response) => {
    const [status, body = {}] = await answer(request);
    response
      .writeHead(status, {
        'content-type': 'application/json',
        connection: 'close',
      })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const keyFile = join(folder, 'key.json');
  await writeFile(
    keyFile,
    JSON.stringify({
      client_email: 'billing@example.com',
      private_key: keys.privateKey,
      token_uri: `${url}/token`,
    }),
  );
  return Object.assign(play, {
    settings: {
      GOOGLE_PLAY_PACKAGE: APP_ID,
      GOOGLE_PLAY_KEY_FILE: keyFile,
      GOOGLE_PLAY_API_URL: url,
    },
    close: () => server.close(),
  });
}
