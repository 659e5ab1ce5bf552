import {expect} from 'vitest';
import {test} from '../../../test/worldTest';
import {inviteStaff} from './staff';

test("a co-instructor's switches apply at once", async ({world}) => {
  const {id, owner, addStaff, addApplicant} = await world.createTribe({
    plan: 'pro',
  });
  const dani = await addStaff({schedule: true}, 'Dani');
  await addApplicant();
  const readFees = () => dani.outcome('GET', `/tribes/${id}/fees`);
  expect(await readFees()).toBe('403 permission_denied');

  await owner.put(`/memberships/${dani.membershipId}/permissions`, {
    permissions: {fees: true},
  });
  expect(await readFees()).toBe('200');
  expect((await owner.get(`/tribes/${id}/staff`)).items).toMatchObject([
    {name: 'Dani', permissions: {fees: true, schedule: false}},
  ]);
  expect((await dani.get(`/tribes/${id}/roster`)).items).toMatchObject([
    {name: 'Dani'},
    {name: 'Olga Owner'},
  ]);
});

test('a withdrawn invitation leaves the list and lets nobody in', async ({
  world,
}) => {
  const {id, owner} = await world.createTribe();
  const invites = async () => (await owner.get(`/tribes/${id}/staff`)).invites;
  const invite = await owner.post(`/tribes/${id}/staff-invites`, {
    permissions: {},
  });
  expect(await invites()).toEqual([invite]);

  await owner.delete(`/staff-invites/${invite.id}`);
  expect(await invites()).toEqual([]);
  expect(
    await (
      await world.signUp()
    ).outcome('POST', '/tribes/join', {code: invite.code}),
  ).toBe('404 code_not_found');
});

test('an invitation that passed the guard just before a transfer is refused', async ({
  world,
}) => {
  const tribe = await world.createTribe();
  const heir = await tribe.addStudent();
  await tribe.owner.put(`/tribes/${tribe.id}/transfer`, {userId: heir.id});
  await heir.post(`/tribes/${tribe.id}/transfer/accept`);

  await expect(
    world.services.write(tx =>
      inviteStaff(tx, {tribe, caller: tribe.owner}, {}),
    ),
  ).rejects.toMatchObject({code: 'permission_denied'});
});

test('changing one flag leaves the others', async ({world}) => {
  const tribe = await world.createTribe();
  const staff = await tribe.addStaff({attendance: true, fees: true});
  await Promise.all(
    [{members: true}, {fees: false}].map(permissions =>
      tribe.owner.patch(`/memberships/${staff.membershipId}/permissions`, {
        permissions,
      }),
    ),
  );
  expect((await staff.get('/me')).tribes[0].permissions).toMatchObject({
    attendance: true,
    members: true,
    fees: false,
  });
});
