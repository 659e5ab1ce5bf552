import {Command} from 'commander';
import {afterEach, expect, vi} from 'vitest';
import {test} from '../../test/worldTest';
import {addPlanCommands} from './plan';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test('a grant takes effect on the running server, through its last day', async ({
  world,
}) => {
  vi.stubEnv('DATA_DIR', world.dataDir);
  vi.stubEnv('DATABASE_URL', world.databaseUrl);
  vi.spyOn(console, 'log').mockReturnValue();
  // The command reads the system's clock, which must agree with the server's.
  vi.spyOn(Date, 'now').mockImplementation(world.now);
  const grant = (...words) => {
    const program = new Command();
    addPlanCommands(program);
    return program.parseAsync(['plan', 'grant', ...words], {from: 'user'});
  };
  const ana = await world.signUp();

  await grant(` ${ana.email.toUpperCase()}`, 'pro');
  await grant(ana.email, 'elite', '--until', '2027-03-31');
  world.setTime(Date.parse('2027-03-31T23:59:59Z'));
  expect(await ana.get('/me')).toMatchObject({plan: 'elite'});
  world.advance(1000);
  expect(await ana.get('/me')).toMatchObject({plan: 'pro'});

  await grant(ana.email, 'pro', '--until', '2027-01-01');
  expect(await ana.get('/me')).toMatchObject({
    plan: 'free',
    highestPlan: 'elite',
  });

  await expect(grant('nobody@example.com', 'pro')).rejects.toThrow(
    'No account',
  );
  await expect(
    grant(ana.email, 'pro', '--until', '2027-02-30'),
  ).rejects.toThrow('must be a date');
});
