import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {ListRow} from '../../components/layout/ListRow';
import {Loaded} from '../../components/layout/Loaded';
import {Rows} from '../../components/layout/Rows';
import {Sheet} from '../../components/overlays/Sheet';
import {useRead} from '../../hooks/useRead';
import {rollChangesQuery} from '../../services/attendance.api';
import {dotted} from '../../utils/format';

export function HistorySheet({
  session,
  onClose,
}: {
  session: ClassSession;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('attendance');
  const query = useRead({...rollChangesQuery(session.id), staleTime: 0});
  return (
    <Sheet visible title={t('history.title')} onClose={onClose}>
      <Loaded query={query}>
        {({items}) =>
          items.length === 0 ? (
            <Text color="muted">{t('history.none')}</Text>
          ) : (
            <Rows>
              {items.map(
                ({id, action, name, reason, byName, overruled, at}) => (
                  <ListRow
                    key={id}
                    title={t(`history.${action}`, {name})}
                    subtitle={dotted(
                      reason,
                      byName,
                      times.dayAndTime(at, session.timezone),
                      overruled && t('history.overruled'),
                    )}
                  />
                ),
              )}
            </Rows>
          )
        }
      </Loaded>
    </Sheet>
  );
}
