// A fee is a record that the tribe must be able to trust.

import {expect} from 'vitest';
import {allPages} from '../../../test/people';
import {test} from '../../../test/worldTest';

const FEBRUARY = {
  amount: '45',
  currency: 'EUR',
  period: '2027-02',
  status: 'pending',
};

async function withFee(world, details = {}) {
  const tribe = await world.createTribe({plan: 'pro'});
  const ana = await tribe.addStudent('Ana');
  const fee = await tribe.owner.post(`/memberships/${ana.membershipId}/fees`, {
    ...FEBRUARY,
    ...details,
  });
  return {
    tribe,
    owner: tribe.owner,
    ana,
    fee,
    path: `/fees/${fee.id}`,
    list: `/tribes/${tribe.id}/fees`,
  };
}

test('it outlives the account, without name, note or link', async ({world}) => {
  const {tribe, owner, ana, path, list} = await withFee(world, {
    note: 'Ana pays cash',
  });
  await tribe.addStudent('Ben');
  await ana.delete('/me');
  expect(await owner.post(list, FEBRUARY)).toEqual({recorded: 1});
  expect((await allPages(owner, `${list}?limit=1`)).flat()).toMatchObject([
    {
      name: 'Deleted account',
      userId: null,
      membershipId: null,
      note: '',
      amountMinor: 4500,
      period: '2027-02',
      status: 'overdue',
    },
    {name: 'Ben'},
  ]);
  expect((await owner.patch(path, {status: 'paid'})).status).toBe('paid');
});

test('it stays readable however often the tribe is handed to someone on Free', async ({
  world,
}) => {
  const {tribe, owner, ana, path, list} = await withFee(world);
  const ben = await tribe.addStudent('Ben');
  for (const [giver, taker] of [
    [owner, ana],
    [ana, ben],
  ]) {
    await giver.put(`/tribes/${tribe.id}/transfer`, {userId: taker.id});
    await taker.post(`/tribes/${tribe.id}/transfer/accept`);
    expect((await taker.get(list)).items).toHaveLength(1);
    expect((await taker.get('/me')).tribes).toMatchObject([
      {plan: 'free', highestPlan: 'pro'},
    ]);
    expect(await taker.outcome('PATCH', path, {status: 'paid'})).toBe(
      '403 plan_required',
    );
  }
});

test('changes to different fields all stand, even at once', async ({world}) => {
  const {owner, path, list} = await withFee(world);
  await Promise.all(
    [{status: 'paid'}, {note: 'Cash'}, {amount: '€50,-'}].map(change =>
      owner.patch(path, change),
    ),
  );
  expect((await owner.get(list)).items).toMatchObject([
    {status: 'paid', note: 'Cash', amountMinor: 5000},
  ]);
  expect(await owner.patch(path, {currency: 'JPY'})).toMatchObject({
    amountMinor: 50,
    currency: 'JPY',
  });
  expect(
    (await owner.send('PATCH', path, {amount: '$45'})).body.fields,
  ).toEqual({
    amount:
      '$ is not a known sign of JPY. Leave it out, or change the currency',
  });
});

test('overdue is stored only when staff choose it', async ({world}) => {
  const {owner, fee, path} = await withFee(world);
  expect(fee).toMatchObject({status: 'overdue', recordedStatus: 'pending'});
  await owner.put(path, {...FEBRUARY, status: fee.status, note: 'Asked'});
  expect((await owner.patch(path, {period: '2027-05'})).status).toBe('pending');
  await owner.patch(path, {status: 'overdue'});
  expect((await owner.patch(path, {period: '2027-06'})).status).toBe('overdue');
});
