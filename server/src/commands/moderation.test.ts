import {Command} from 'commander';
import sharp from 'sharp';
import {expect, vi} from 'vitest';
import {test} from '../../test/worldTest';
import {addModerationCommands} from './moderation';

async function reports(world, ...words) {
  vi.stubEnv('DATA_DIR', world.dataDir);
  vi.stubEnv('DATABASE_URL', world.databaseUrl);
  const printed = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  const program = new Command();
  addModerationCommands(program);
  try {
    await program.parseAsync(['reports', ...words], {from: 'user'});
    return printed.mock.calls.map(([line]) => line);
  } finally {
    printed.mockRestore();
    vi.unstubAllEnvs();
  }
}

test('the operator lists reports, dismisses one and takes a request and a photo down', async ({
  world,
}) => {
  const {owner, ...tribe} = await world.createTribe({plan: 'elite'});
  const ana = await tribe.addStudent();
  const ids = [];
  for (const body of ['Harmless', 'Rude']) {
    world.advance(1);
    ids.push((await ana.post(`/tribes/${tribe.id}/requests`, {body})).id);
    await owner.put(`/me/reported-messages/${ids.at(-1)}`);
  }
  const session = await tribe.addClass({inMinutes: 0});
  await ana.post(`/classes/${session.id}/check-ins`, {});
  const form = new FormData();
  form.set(
    'photo',
    new Blob([
      await sharp({
        create: {width: 8, height: 8, channels: 3, background: 'red'},
      })
        .jpeg()
        .toBuffer(),
    ]),
    'class.jpg',
  );
  const photo = await owner.post(`/classes/${session.id}/photos`, form);
  await ana.post(`/photos/${photo.id}/report`);

  expect(
    (await reports(world, 'list')).map(line => JSON.parse(line)),
  ).toMatchObject([
    {kind: 'message', body: 'Harmless'},
    {
      kind: 'message',
      body: 'Rude',
      sentByEmail: ana.email,
      reportedByEmail: owner.email,
    },
    {kind: 'photo', id: photo.id},
  ]);
  await reports(world, 'dismiss', ids[0]);
  await reports(world, 'take-down', ids[1]);
  const socket = await ana.listen(tribe.id);
  await reports(world, 'take-down', photo.id);
  await expect
    .poll(() => socket.messages.flatMap(({routes = []}) => routes))
    .toContain('GET /me/photos');

  expect(await reports(world, 'list')).toEqual([]);
  expect((await ana.get('/me/messages')).items).toMatchObject([
    {body: 'Harmless'},
  ]);
  await expect(reports(world, 'take-down', ids[1])).rejects.toThrow(
    'No message or photo',
  );
});
