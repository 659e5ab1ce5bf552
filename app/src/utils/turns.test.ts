import {coalescing} from './turns';

test('a burst runs once at its start and once after its last call', async () => {
  jest.useFakeTimers();
  const coalesce = coalescing(400);
  const ran = [];
  for (let call = 1; call <= 100; call++)
    coalesce('roll', async () => ran.push(call));
  await jest.runAllTimersAsync();

  expect(ran).toEqual([1, 100]);
});
