import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority, PERMISSIONS} from '@group-fitness/domain/permissions';
import type {Query} from '@tanstack/react-query';
import {queryClient} from '../../core/queryClient';
import {myClassesQuery} from '../classes.api';

const AUTHORITIES = ['member', 'staff', 'owner', ...PERMISSIONS] as const;

/** Reads that hold nothing of a tribe's, or are trimmed in place. */
const KEPT = /^GET \/(server|me|me\/classes|me\/progress.*)$/;

/** Once a tribe or a flag is lost, what was read under it leaves memory and disk. */
export function dropLostData(before: MyTribe[], after: MyTribe[]): void {
  const lostSomething = before.some(was => {
    const now = after.find(({id}) => id === was.id);
    return (
      !now ||
      AUTHORITIES.some(
        needed => hasAuthority(was, needed) && !hasAuthority(now, needed),
      )
    );
  });
  if (!lostSomething) return;

  queryClient.setQueryData(
    myClassesQuery.queryKey,
    classes =>
      classes && {
        ...classes,
        items: classes.items.filter(({tribeId}) =>
          after.some(({id}) => id === tribeId),
        ),
      },
  );
  // A key does not always say which tribe it belongs to.
  const predicate = ({queryKey: [route]}: Query): boolean =>
    !KEPT.test(String(route));
  queryClient.removeQueries({predicate, type: 'inactive'});
  void queryClient.resetQueries({predicate});
}
