import {expect, test} from 'vitest';
import {worldWith} from '../../../test/worldTest';

test('the pages that the stores ask for open without an account, with their fonts', async () => {
  const {url} = await worldWith({env: {CONTACT_EMAIL: 'hello@example.com'}});
  const contact = await (await fetch(`${url}/about/contact`)).text();
  expect(contact).toContain('mailto:hello@example.com');
  const linked = [...contact.matchAll(/(?:href="|url\()(\/[\w./-]+)/g)].map(
    ([, path]) => path,
  );
  expect(linked).toEqual(
    expect.arrayContaining([
      '/about/privacy',
      '/about/delete-account',
      expect.stringMatching(/woff2$/),
    ]),
  );
  for (const path of linked)
    expect((await fetch(url + path)).status, path).toBe(200);
});
