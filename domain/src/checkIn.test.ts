import fc from 'fast-check';
import {expect, test} from 'vitest';
import {tapRefusal, windowState} from './checkIn';
import {DAY, MINUTE} from './time';

const seeded = {seed: 1, numRuns: 500};
const scheduled = fc.record({
  startsAt: fc.integer({min: Date.UTC(2026, 0), max: Date.UTC(2036, 0)}),
  durationMin: fc.integer({min: 5, max: 480}),
  cancelledAt: fc.constant(null),
});
const closing = ({startsAt, durationMin}) =>
  startsAt + (durationMin + 180) * MINUTE;

test('the window runs from the start to 3 hours after the end, both included', () => {
  fc.assert(
    fc.property(scheduled, times => {
      const edges = [
        times.startsAt - 1,
        times.startsAt,
        closing(times),
        closing(times) + 1,
      ];
      expect(edges.map(at => windowState(times, at))).toEqual([
        'before',
        'open',
        'open',
        'closed',
      ]);
    }),
    seeded,
  );
});

test('a tap is judged the same however late it arrives, up to 30 days', () => {
  const minutes = fc.integer({min: -60, max: 720}).map(count => count * MINUTE);
  fc.assert(
    fc.property(
      scheduled,
      minutes,
      fc.option(minutes),
      fc.nat(30 * DAY),
      (session, tapAfter, cancelAfter, delay) => {
        const at = session.startsAt + tapAfter;
        const cancelledAt =
          cancelAfter === null ? null : session.startsAt + cancelAfter;
        const times = {...session, cancelledAt};
        const counts =
          tapAfter >= 0 &&
          at <= closing(times) &&
          at < (cancelledAt ?? Infinity);

        expect(tapRefusal(times, at, at) === null).toBe(counts);
        expect(tapRefusal(times, at, at + delay)).toBe(
          tapRefusal(times, at, at),
        );
        expect(tapRefusal(times, at, at + 30 * DAY + 1)).not.toBeNull();
      },
    ),
    seeded,
  );
});
