import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {useQueue} from '../../../hooks/useQueue';
import {useWrite} from '../../../hooks/useWrite';
import {dropItem} from '../../../services/queue/items';
import {codeText} from '../../../utils/apiError';
import {RefusedWorkouts} from '../../../widgets/progress/RefusedWorkouts';
import {RefusedChanges} from '../../../widgets/roll/RefusedChanges';
import {RefusedTaps} from './RefusedTaps';

/** What the server turned down stays here until the person has dealt with it. */
export function Refusals(): ReactElement {
  const {t} = useTranslation('today');
  const dismiss = useWrite(dropItem);
  return (
    <>
      <RefusedTaps />
      {useQueue('undoCheckIn').map(
        item =>
          item.state === 'refused' && (
            <Banner
              key={item.id}
              tint="warning"
              title={t('undoRefused')}
              message={codeText(item.code)}
              action={{
                label: t('dismiss'),
                onPress: () => dismiss.mutate(item),
              }}
            />
          ),
      )}
      <RefusedWorkouts />
      <RefusedChanges />
    </>
  );
}
