import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Loaded} from '../../components/Loaded';
import {Rows} from '../../components/Rows';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {times} from '../../components/times';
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
              {items.map(({id, action, name, reason, byName, at}) => (
                <ListRow
                  key={id}
                  title={t(`history.${action}`, {name})}
                  subtitle={dotted(
                    reason,
                    byName,
                    times.dayAndTime(at, session.timezone),
                  )}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Sheet>
  );
}
