import {expect} from 'vitest';
import {test} from '../../../test/worldTest';

test('a mix keeps its order, and the feed follows each edit until it is taken out', async ({
  world,
}) => {
  const {owner, ...tribe} = await world.createTribe();
  const ana = await tribe.addStudent();
  const shared = async () =>
    (await ana.get('/me/feed')).items.map(post => post.mix);
  const tracks = ['Warm-up', 'Peak', 'Cool-down'].map(title => ({
    title,
    artist: '',
    minutes: 4,
  }));
  const {id} = await owner.post(`/tribes/${tribe.id}/mixes`, {
    title: 'Friday',
    tracks,
  });
  await owner.put(`/mixes/${id}/share`);
  await owner.put(`/mixes/${id}/share`);
  expect(await shared()).toMatchObject([{title: 'Friday', tracks}]);

  const edited = {title: 'Sunday', tracks: tracks.toReversed()};
  await owner.put(`/mixes/${id}`, edited);
  expect(await shared()).toMatchObject([edited]);

  await owner.delete(`/mixes/${id}/share`);
  expect(await shared()).toEqual([]);
  expect(await owner.get(`/mixes/${id}`)).toMatchObject({
    ...edited,
    sharedAt: null,
  });
  await owner.delete(`/mixes/${id}`);
  expect((await owner.get(`/tribes/${tribe.id}/mixes`)).items).toEqual([]);
});

test('a playlist link is a web address, with or without its scheme', async ({
  world,
}) => {
  const {id, owner} = await world.createTribe();
  for (const [playlistUrl, expected] of [
    [' https://example.com/a?b=1 ', 'https://example.com/a?b=1'],
    ['music.example.com/a', 'https://music.example.com/a'],
    ['', null],
    ['javascript:alert(1)', 'invalid_input'],
    ['Friday hits', 'invalid_input'],
  ]) {
    const {body} = await owner.send('POST', `/tribes/${id}/mixes`, {
      title: 'Friday',
      tracks: [],
      playlistUrl,
    });
    expect(body.code ?? body.playlistUrl).toBe(expected);
  }
});

test('changing the title leaves the link and the tracks', async ({world}) => {
  const {id, owner} = await world.createTribe();
  const mix = await owner.post(`/tribes/${id}/mixes`, {
    title: 'Warm-up',
    playlistUrl: 'example.com/list',
    tracks: [{title: 'Uno', minutes: 4}],
  });
  await owner.patch(`/mixes/${mix.id}`, {title: 'Cool-down'});
  expect(await owner.get(`/mixes/${mix.id}`)).toEqual({
    ...mix,
    title: 'Cool-down',
  });
});
