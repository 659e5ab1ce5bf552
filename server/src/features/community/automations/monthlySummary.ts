import {monthOf} from '@group-fitness/domain/dates';
import {countDisciplines} from '@group-fitness/domain/streak';
import type {TribeRow} from '../../../platform/database/locks';
import type {Transaction} from '../../../platform/database/transaction';
import {notifyEach} from '../../notices/notify';

/** Tells each member who came in the month that ended on `lastDay` what they did in this tribe. */
export async function sendMonthlySummaries(
  tx: Transaction,
  tribe: TribeRow,
  lastDay: string,
): Promise<void> {
  const month = monthOf(lastDay);
  const checkIns = await tx.db
    .selectFrom('memberships')
    .innerJoin('checkIns', join =>
      join
        .onRef('checkIns.userId', '=', 'memberships.userId')
        .onRef('checkIns.tribeId', '=', 'memberships.tribeId'),
    )
    .select(['checkIns.userId', 'discipline'])
    .where('memberships.tribeId', '=', tribe.id)
    .where('status', '=', 'active')
    .where('date', '>=', `${month}-01`)
    .where('date', '<=', lastDay)
    .execute();

  const attended = new Map<string, typeof checkIns>();
  for (const row of checkIns)
    attended.set(row.userId, [...(attended.get(row.userId) ?? []), row]);

  await notifyEach(
    tx,
    'monthly_summary',
    Array.from(attended, ([userId, classes]) => ({
      userIds: [userId],
      tribeId: tribe.id,
      subject: month,
      facts: {
        month,
        classCount: classes.length,
        disciplineCount: countDisciplines(classes),
      },
    })),
  );
}
