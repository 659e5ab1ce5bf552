import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {addDays} from '@group-fitness/domain/dates';
import {instantOf, localDate, toIso} from '@group-fitness/domain/time';
import {classTitle} from '@group-fitness/domain/timetable';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../components/basics/Text';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {ButtonRow} from '../../../../components/controls/ButtonRow';
import {OptionRow} from '../../../../components/controls/OptionRow';
import {Loaded} from '../../../../components/layout/Loaded';
import {Rows} from '../../../../components/layout/Rows';
import {Sheet} from '../../../../components/overlays/Sheet';
import {serverNow} from '../../../../core/serverClock';
import {useRead} from '../../../../hooks/useRead';
import {classesBetweenQuery} from '../../../../services/attendance.api';
import {dateLabel, dotted} from '../../../../utils/format';

const DAYS_A_PAGE = 14;

interface Props {
  tribe: MyTribe;
  /** The first page, which is saved on the phone. It reaches back over all of yesterday. */
  recent: ClassSession[];
  chosenId: string | undefined;
  onChoose: (classId: string) => void;
  onClose: () => void;
}

export function ClassChooser({
  tribe: {id, timezone},
  recent,
  chosenId,
  onChoose,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('attendance');
  const [page, setPage] = useState(recent.length > 0 ? 0 : 1);
  const first = addDays(
    localDate(serverNow(), timezone),
    -1 - page * DAYS_A_PAGE,
  );
  const after = addDays(first, DAYS_A_PAGE);
  const earlier = useRead({
    ...classesBetweenQuery(id, {
      from: toIso(instantOf(first, timezone)),
      to: toIso(instantOf(after, timezone) - 1),
    }),
    enabled: page > 0,
  });

  const list = (classes: ClassSession[]): ReactElement =>
    classes.length === 0 ? (
      <Text color="muted">{t('choose.none')}</Text>
    ) : (
      <Rows>
        {classes.map(session => (
          <OptionRow
            key={session.id}
            label={classTitle(session)}
            detail={dotted(
              times.dayAndTime(session.startsAt, session.timezone),
              session.cancelledAt !== null && t('cancelled'),
              session.checkedInCount > 0 &&
                t('choose.count', {count: session.checkedInCount}),
            )}
            selected={session.id === chosenId}
            onPress={() => {
              onChoose(session.id);
              onClose();
            }}
          />
        ))}
      </Rows>
    );

  return (
    <Sheet
      visible
      title={t('choose.title')}
      subtitle={
        page === 0
          ? t('choose.recent')
          : `${dateLabel(first, 'date')} – ${dateLabel(addDays(after, -1), 'date')}`
      }
      onClose={onClose}
      pinned={
        <ButtonRow>
          <Button
            repeatable
            variant="outline"
            icon="chevron-left"
            label={t('choose.earlier')}
            onPress={() => setPage(page + 1)}
          />
          <Button
            repeatable
            variant="outline"
            icon="chevron-right"
            label={t('choose.later')}
            disabled={page === 0}
            onPress={() => setPage(page - 1)}
          />
        </ButtonRow>
      }>
      {page === 0 ? (
        list(recent)
      ) : (
        <Loaded query={earlier}>
          {({items}) => list([...items].reverse())}
        </Loaded>
      )}
    </Sheet>
  );
}
