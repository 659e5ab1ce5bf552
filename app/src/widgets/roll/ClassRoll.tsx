import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {Loaded} from '../../components/layout/Loaded';
import {Screen} from '../../components/layout/Screen';
import {useTribe} from '../../hooks/useMe';
import {useRead} from '../../hooks/useRead';
import {rollQuery} from '../../services/attendance.api';
import {codeOf, isWithdrawn} from '../../utils/apiError';
import {LockedScreen} from '../admin/LockedScreen';
import {RollList, type RollSurroundings} from './RollList';

/** Loads the live list of one class. */
export function ClassRoll({
  classId,
  ...around
}: RollSurroundings & {classId: string}): ReactElement {
  const {t} = useTranslation('attendance');
  const query = useRead(rollQuery(classId));
  const tribe = useTribe(query.data?.class.tribeId);
  const {frame, onChoose, below} = around;

  if (query.data && tribe)
    return (
      <RollList roll={query.data} tribe={tribe} query={query} {...around} />
    );
  if (query.data || isWithdrawn(codeOf(query.error)))
    return (
      <LockedScreen frame={frame} title={t('gone')} message={t('goneHint')} />
    );
  return (
    <Screen {...frame}>
      <Card>
        <Loaded query={query}>{() => null}</Loaded>
        {onChoose && (
          <Button variant="text" label={t('choose.title')} onPress={onChoose} />
        )}
      </Card>
      {below}
    </Screen>
  );
}
