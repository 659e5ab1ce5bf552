import {expect} from 'vitest';
import {test} from '../../test/worldTest';
import {replacePrivateLink} from './access/privateLinks';
import {outageOf} from './outage';

test('a write that a deletion has overtaken is told to try again', async ({
  world,
}) => {
  const ana = await world.signUp();
  await ana.delete('/me');

  expect(
    await world.services
      .write(tx => replacePrivateLink(tx, ana.id, 'calendar'))
      .catch(outageOf),
  ).toMatchObject({status: 503, code: 'unavailable'});
});
