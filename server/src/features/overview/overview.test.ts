import {expect, test} from 'vitest';
import {openStudio} from '../../../test/writes/studio';

test('each part obeys the permission and the plan', async () => {
  const {world, tribe, owner, fees, schedule, reported} = await openStudio();
  const overview = person => person.get(`/tribes/${tribe.id}/overview`);
  const nothing = {
    openRequests: null,
    reportedPhotoIds: null,
    overdueFees: null,
    atRisk: null,
    firstSteps: null,
  };
  expect(await overview(owner)).toEqual({
    openRequests: 1,
    reportedPhotoIds: [reported.id],
    overdueFees: 0,
    atRisk: 0,
    firstSteps: {hasClass: true, hasStudent: true, hasCheckIn: true},
  });
  expect(await overview(schedule)).toEqual(nothing);
  world.setTime('2027-04-01T00:00');
  expect(await overview(fees)).toEqual({...nothing, overdueFees: 2});
  expect(await overview(owner)).toMatchObject({
    reportedPhotoIds: [],
    atRisk: 3,
  });
  await world.grantPlan(owner, 'elite', 1);
  expect(await overview(owner)).toMatchObject({
    openRequests: null,
    overdueFees: null,
    atRisk: null,
  });
});
