import fc from 'fast-check';
import {expect, onTestFinished, test, vi} from 'vitest';
import {
  deviceZone,
  findZone,
  formatInZone,
  instantOf,
  localDateTime,
  MINUTE,
  toIso,
  zoneNames,
} from './time';

test('in any zone, a wall-clock time reads back as its first instant', () => {
  const instant = fc
    .nat(10 * 365 * 96)
    .map(quarters => Date.UTC(2026, 0) + quarters * 15 * MINUTE);
  fc.assert(
    fc.property(instant, fc.constantFrom(...zoneNames()), (at, zone) => {
      const local = localDateTime(at, zone);
      expect(local).toBe(formatInZone(at, zone, 'YYYY-MM-DDTHH:mm'));
      expect(localDateTime(instantOf(local, zone), zone)).toBe(local);
      expect(instantOf(local, zone)).toBeLessThanOrEqual(at);
    }),
    {seed: 1, numRuns: 1000},
  );
});

test.for([
  ['a skipped time', '2027-03-28T02:30', 'Europe/Madrid', '2027-03-28T01:30'],
  ['a repeated time', '2027-10-31T02:30', 'Europe/Madrid', '2027-10-31T00:30'],
  ['a skipped midnight', '2027-09-05', 'America/Santiago', '2027-09-05T04:00'],
  [
    'a recent change of law',
    '2027-01-15T13:00',
    'America/Vancouver',
    '2027-01-15T20:00',
  ],
  [
    'summer time ten years on',
    '2037-07-01T12:00',
    'Europe/Madrid',
    '2037-07-01T10:00',
  ],
])('%s', ([, local, zone, utc]) => {
  expect(toIso(instantOf(local, zone))).toBe(`${utc}:00.000Z`);
});

test('a zone is found in any case, and nothing else is', () => {
  expect(['europe/MADRID', 'Mars/Base', 'Constructor'].map(findZone)).toEqual([
    'Europe/Madrid',
    undefined,
    undefined,
  ]);
});

test.each(['UTC', 'Europe/Madrid'])(
  'a device on %s is offered that zone',
  zone => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => vi.unstubAllEnvs());
    expect(deviceZone()).toBe(zone);
  },
);
