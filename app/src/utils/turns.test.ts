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

test('a long burst runs ever less often, and still once after its last call', async () => {
  jest.useFakeTimers();
  const coalesce = coalescing(400, 1600);
  const ran = [];
  for (let at = 0; at <= 5000; at += 100) {
    coalesce('feed', async () => ran.push(at));
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(ran).toEqual([0, 300, 1100, 2700, 4300, 5000]);
});
