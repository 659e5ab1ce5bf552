import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {times} from '../../components/basics/times';
import {Banner} from '../../components/layout/Banner';
import {useQueue} from '../../hooks/useQueue';
import {useWrite} from '../../hooks/useWrite';
import {dropItem} from '../../services/queue/items';
import {codeText} from '../../utils/apiError';
import {dotted} from '../../utils/format';

/** The changes by hand that the server turned down: those of one class, or all. */
export function RefusedChanges({classId}: {classId?: string}): ReactNode {
  const {t} = useTranslation('attendance');
  const dismiss = useWrite(dropItem);
  return useQueue('rollChange').map(item => {
    const {action, name, class: session} = item.payload;
    if (
      item.state !== 'refused' ||
      (classId && item.payload.classId !== classId)
    )
      return null;
    return (
      <Banner
        key={item.id}
        tint="warning"
        title={t(`${action}.refused`, {name})}
        message={dotted(
          !classId &&
            session &&
            `${session.discipline}, ${times.dayAndTime(session.startsAt, session.timezone)}`,
          codeText(item.code),
        )}
        action={{label: t('dismiss'), onPress: () => dismiss.mutate(item)}}
      />
    );
  });
}
