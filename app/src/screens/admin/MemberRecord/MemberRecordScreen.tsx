import {localDate} from '@group-fitness/domain/time';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {times} from '../../../components/basics/times';
import {TimeTile} from '../../../components/basics/TimeTile';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListRow} from '../../../components/layout/ListRow';
import {ListScreen} from '../../../components/layout/ListScreen';
import {Loaded} from '../../../components/layout/Loaded';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useTribe} from '../../../hooks/useMe';
import {usePagedRead, useRead} from '../../../hooks/useRead';
import {memberClassesQuery, memberQuery} from '../../../services/members.api';
import {itemsOf} from '../../../services/reads';
import {codeOf, isWithdrawn} from '../../../utils/apiError';
import {dateLabel, dotted} from '../../../utils/format';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {MemberFeesCard} from './MemberFeesCard';
import {RecordCard} from './RecordCard';

type Props = StaticScreenProps<{tribeId: string; membershipId: string}>;

export function MemberRecordScreen({route: {params}}: Props): ReactElement {
  const {t} = useTranslation('members');
  const frame = useFrame(t('record.title'));
  const tribe = useTribe(params.tribeId);
  const record = useRead(memberQuery(params.membershipId));
  const history = usePagedRead(memberClassesQuery(params.membershipId));

  if (!tribe || isWithdrawn(codeOf(record.error))) {
    return (
      <LockedScreen
        frame={frame}
        title={t('record.gone')}
        message={t('record.goneHint')}
      />
    );
  }

  return (
    <ListScreen
      {...frame}
      above={
        <Loaded card query={record}>
          {member => (
            <>
              <RecordCard tribe={tribe} member={member} />
              {member.role === 'student' &&
                member.status === 'active' &&
                mayWriteIn(tribe, 'fees') && (
                  <MemberFeesCard tribe={tribe} membershipId={member.id} />
                )}
            </>
          )}
        </Loaded>
      }
      listHeader={<SectionTitle title={t('record.history')} />}
      query={history}
      items={itemsOf(history.data)}
      keyOf={visit => visit.id}
      renderItem={({discipline, startsAt, walkIn, source}) => {
        const date = localDate(Date.parse(startsAt), tribe.timezone);
        return (
          <ListRow
            leading={
              <TimeTile
                time={times.clock(startsAt, tribe.timezone)}
                day={dateLabel(date, 'weekday')}
              />
            }
            title={discipline}
            subtitle={dotted(
              dateLabel(date, 'date'),
              walkIn && t('record.walkIn'),
              source === 'manual' && t('record.manual'),
            )}
          />
        );
      }}
      empty={
        <EmptyState
          icon="calendar-check-outline"
          title={t('list.noClass')}
          message={t('record.historyHint')}
        />
      }
    />
  );
}
