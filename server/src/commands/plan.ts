import {isDate} from '@group-fitness/domain/dates';
import {FOREVER, type PaidPlan} from '@group-fitness/domain/plans';
import {tidyEmail} from '@group-fitness/domain/text';
import {DAY} from '@group-fitness/domain/time';
import {Argument, type Command} from 'commander';
import {grantPlan} from '../features/billing/plans';
import {OperatorError} from '../platform/settings';
import {withDatabase} from './withDatabase';

async function grant(
  email: string,
  plan: PaidPlan,
  {until}: {until?: string},
): Promise<void> {
  if (until !== undefined && !isDate(until))
    throw new OperatorError('--until must be a date such as 2027-12-31');
  const end = until ? Date.parse(until) + DAY : FOREVER;
  await withDatabase(({write}) =>
    write(async tx => {
      const user = await tx.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', tidyEmail(email))
        .executeTakeFirst();
      if (!user) throw new OperatorError(`No account has the address ${email}`);
      await grantPlan(tx, user.id, plan, end);
    }),
  );
  console.log(
    `Granted ${plan} to ${tidyEmail(email)} ${until ? `through ${until} (UTC)` : 'without end'}.`,
  );
}

export function addPlanCommands(program: Command): void {
  program
    .command('plan')
    .description("manage people's plans")
    .command('grant')
    .description('grant a plan, replacing any earlier grant of it')
    .argument('<email>', "the account's address")
    .addArgument(new Argument('<plan>').choices(['pro', 'elite']))
    .option(
      '--until <YYYY-MM-DD>',
      'the last day (UTC); a past day ends the grant',
    )
    .action(grant);
}
