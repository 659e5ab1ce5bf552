import {checkInWindow} from '@group-fitness/domain/checkIn';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {featureAccess} from '@group-fitness/domain/plans';
import {classTimes} from '@group-fitness/domain/schedule';
import {DAY, MINUTE} from '@group-fitness/domain/time';
import {useQueries, useQuery} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {queryClient} from '../../core/queryClient';
import {useMe} from '../../hooks/useMe';
import {useNow} from '../../hooks/useNow';
import {rollQuery} from '../../services/attendance.api';
import {myClassesQuery} from '../../services/classes.api';
import {rosterQuery} from '../../services/members.api';
import type {ReadKey} from '../../services/reads';

/** Keeps the coming day's lists and the roster on an instructor's phone, for a room with no signal. */
export function OfflineRolls(): ReactNode {
  const now = useNow(MINUTE);
  const tribes = useMe().tribes.filter(tribe =>
    hasAuthority(tribe, 'attendance'),
  );
  const classes = useQuery(myClassesQuery).data?.items;
  const soon = (classes ?? []).filter(session => {
    const {opensAt, closesAt} = checkInWindow(classTimes(session));
    return (
      tribes.some(({id}) => id === session.tribeId) &&
      now >= opensAt - DAY &&
      now <= closesAt
    );
  });

  useQueries({
    queries: soon.map(({id}) => ({...rollQuery(id), notifyOnChangeProps: []})),
  });
  useQueries({
    queries: tribes
      .filter(tribe => featureAccess(tribe, 'manualAttendance') === 'full')
      .map(({id}) => ({...rosterQuery(id), notifyOnChangeProps: []})),
  });

  // Saved lists would otherwise pile up on the phone for ever.
  useEffect(() => {
    if (!classes) return;
    queryClient.removeQueries({
      queryKey: ['GET /classes/:id/attendance'],
      type: 'inactive',
      predicate: ({queryKey}) =>
        !classes.some(({id}) => id === (queryKey as ReadKey)[1].id),
    });
  }, [classes]);

  return null;
}
