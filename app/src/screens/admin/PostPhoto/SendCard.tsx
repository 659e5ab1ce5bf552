import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {tapRefusal} from '@group-fitness/domain/checkIn';
import {classTimes} from '@group-fitness/domain/schedule';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {useNow} from '../../../hooks/useNow';
import {useQueue} from '../../../hooks/useQueue';
import {useWrite} from '../../../hooks/useWrite';
import {checkIn, myCheckIn} from '../../../services/checkIns';
import type {Draft} from './useDrafts';

interface Props {
  session: ClassSession;
  drafts: Draft[];
  busy: boolean;
  onSend: () => void;
}

export function SendCard({session, drafts, busy, onSend}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const now = useNow();
  const isIn = myCheckIn(session, useQueue('checkIn', 'undoCheckIn')) !== null;
  const checkInFirst = useWrite(() => checkIn(session), {onSuccess: onSend});

  if (!isIn && tapRefusal(classTimes(session), now, now) === null)
    return (
      <Card>
        <Text variant="caption">{t('post.checkInHint')}</Text>
        <Button
          icon="check"
          label={t('post.checkInAndSend')}
          busy={busy || checkInFirst.isPending}
          onPress={() => checkInFirst.mutate()}
        />
        <Button
          variant="text"
          label={t('post.sendWithout')}
          disabled={busy || checkInFirst.isPending}
          onPress={onSend}
        />
      </Card>
    );
  return (
    <Card>
      {!isIn && <Text variant="caption">{t('post.tooLateHint')}</Text>}
      <Button
        label={
          drafts.some(draft => draft.failure)
            ? t('post.retry')
            : t('post.send', {count: drafts.length})
        }
        busy={busy}
        onPress={onSend}
      />
    </Card>
  );
}
