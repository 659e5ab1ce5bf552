import {expect} from 'vitest';
import {allPages, many} from '../../../test/people';
import {test} from '../../../test/worldTest';

const MARCH = {
  amount: '86,40',
  currency: ' eur',
  period: '2027-03',
  status: 'pending',
};

test("a pending fee turns overdue at the tribe's midnight, and only its member and staff see it", async ({
  world,
}) => {
  const {id, owner, addStudent} = await world.createTribe({plan: 'pro'});
  const [ana, ben] = [await addStudent('Ana'), await addStudent('Ben')];
  const fee = await owner.post(`/memberships/${ana.membershipId}/fees`, MARCH);
  expect(fee).toMatchObject({amountMinor: 8640, currency: 'EUR', name: 'Ana'});
  const listed = async status =>
    (await owner.get(`/tribes/${id}/fees?status=${status}`)).items.map(
      each => each.status,
    );

  world.setTime('2027-03-31T23:59');
  expect([await listed('pending'), await listed('overdue')]).toEqual([
    ['pending'],
    [],
  ]);
  world.setTime('2027-04-01T00:00');
  expect([await listed('pending'), await listed('overdue')]).toEqual([
    [],
    ['overdue'],
  ]);
  expect((await ana.get('/me/fees')).items).toMatchObject([
    {id: fee.id, status: 'overdue'},
  ]);
  expect((await ben.get('/me/fees')).items).toEqual([]);

  await owner.put(`/fees/${fee.id}`, {...MARCH, status: 'paid'});
  expect([await listed('paid'), await listed('overdue')]).toEqual([
    ['paid'],
    [],
  ]);

  await ana.delete(`/memberships/${ana.membershipId}`);
  expect((await ana.get('/me/fees')).items).toEqual([]);
  expect(await listed('paid')).toEqual(['paid']);
});

test('bad input is refused at its field, and after a lapse fees can only be read or deleted', async ({
  world,
}) => {
  const {id, owner, addStudent} = await world.createTribe({plan: 'pro'});
  const path = `/memberships/${(await addStudent()).membershipId}/fees`;
  for (const bad of [
    {amount: '1,234'},
    {currency: 'EURO'},
    {period: '2027-13'},
  ])
    expect(
      Object.keys(
        (await owner.send('POST', path, {...MARCH, ...bad})).body.fields,
      ),
    ).toEqual(Object.keys(bad));

  const fee = await owner.post(path, MARCH);
  await world.grantPlan(owner, 'pro', world.now());
  expect(await owner.outcome('POST', path, MARCH)).toBe('403 plan_required');
  expect((await owner.get(`/tribes/${id}/fees`)).items).toHaveLength(1);
  await owner.delete(`/fees/${fee.id}`);
  expect((await owner.get(`/tribes/${id}/fees`)).items).toEqual([]);
});

test("a month's fee goes once to each student without one, and lists by name", async ({
  world,
}) => {
  const {owner, ...tribe} = await world.createTribe({plan: 'pro'});
  const zoe = await tribe.addStudent('Zoë');
  for (const name of ['Ben', 'Álex']) await tribe.addStudent(name);
  await tribe.addApplicant();
  const fees = `/tribes/${tribe.id}/fees`;
  const fee = {amount: '40', currency: 'EUR', status: 'pending'};
  for (const period of ['2027-02', '2027-03'])
    await owner.post(`/memberships/${zoe.membershipId}/fees`, {
      ...fee,
      amount: '25',
      period,
    });

  const replies = await many(2, () =>
    owner.post(fees, {...fee, period: '2027-03'}),
  );
  expect(replies.map(({recorded}) => recorded).sort()).toEqual([0, 2]);
  const listed = async query =>
    (await allPages(owner, `${fees}?limit=1&${query}`))
      .flat()
      .map(each => `${each.period} ${each.name} ${each.amountMinor}`);
  const hers = ['2027-03 Zoë 2500', '2027-02 Zoë 2500'];
  expect(await listed('')).toEqual([
    '2027-03 Álex 4000',
    '2027-03 Ben 4000',
    ...hers,
  ]);
  expect(await listed('search=ZOE')).toEqual(hers);
  expect(await listed(`membershipId=${zoe.membershipId}`)).toEqual(hers);
});
