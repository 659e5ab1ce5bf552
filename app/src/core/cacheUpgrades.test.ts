import {CACHE_UPGRADES} from './cacheUpgrades';
import {upgraded} from './upgrade';

const saved = status => ({
  version: 1,
  queryKey: ['GET /tribes/:id/members', {id: 'tribe'}, {status, search: ''}],
  meta: {saved: true},
  data: {
    pages: [{items: ['Ana'], pendingCount: 2}, {items: ['Ben']}],
    pageParams: [],
  },
});

test('saved applicants become one list, and saved members stay in pages', () => {
  expect(upgraded(saved('pending'), CACHE_UPGRADES)).toMatchObject({
    meta: {shape: 'allPages'},
    data: {items: ['Ana', 'Ben'], pendingCount: 2},
  });
  expect(upgraded(saved('active'), CACHE_UPGRADES).data).toEqual(
    saved('active').data,
  );
});
