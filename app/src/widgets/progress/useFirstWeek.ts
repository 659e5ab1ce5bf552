import type {Entry} from '@group-fitness/domain/api/progress';
import {weekAt} from '@group-fitness/domain/streak';
import {useMe} from '../../hooks/useMe';

/** The week in which I opened my account, or that of an entry dated before it. */
export function useFirstWeek(entries: Entry[] = []): string {
  const {createdAt, homeZone} = useMe();
  return entries.reduce(
    (first, {week}) => (week < first ? week : first),
    weekAt(Date.parse(createdAt), homeZone),
  );
}
