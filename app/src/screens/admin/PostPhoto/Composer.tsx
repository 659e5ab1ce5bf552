import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {
  MAX_PHOTOS_PER_CLASS,
  postingRefusal,
} from '@group-fitness/domain/photos';
import {classTimes} from '@group-fitness/domain/schedule';
import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {useAskBeforeLeaving} from '../../../components/overlays/discard';
import {showToast} from '../../../components/overlays/toast';
import {useNow} from '../../../hooks/useNow';
import {useWrite} from '../../../hooks/useWrite';
import {codeText} from '../../../utils/apiError';
import {DraftRow} from './DraftRow';
import {PickButtons} from './PickButtons';
import {SendCard} from './SendCard';
import {useDrafts} from './useDrafts';

interface Props {
  session: ClassSession;
  /** How many photos the class has. */
  posted: number;
  onDone?: () => void;
}

export function Composer({session, posted, onDone}: Props): ReactElement {
  const {t} = useTranslation('photos');
  const navigation = useNavigation();
  const {drafts, sendable, add, remove, sendAll} = useDrafts(session.id);
  const refusal = postingRefusal(classTimes(session), posted, useNow());
  const send = useWrite(async () => {
    const count = await sendAll();
    if (count > 0) showToast(t('post.posted', {count}));
    return {allPosted: count === drafts.length};
  });

  useAskBeforeLeaving(drafts.length > 0, {
    title: t('post.leaveQuestion'),
    message: t('post.leaveHint'),
    confirmLabel: t('post.leave'),
    cancelLabel: t('post.stay'),
  });
  // Waits for the drafts to be gone, or leaving would ask the question above.
  const isDone = send.data?.allPosted && drafts.length === 0;
  useEffect(() => {
    if (isDone && navigation.isFocused()) onDone?.();
  }, [isDone, navigation, onDone]);

  return (
    <>
      <Card
        title={t('post.photos')}
        subtitle={t('post.slotsLeft', {
          count: posted,
          max: MAX_PHOTOS_PER_CLASS,
        })}>
        {drafts.map((draft, index) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            number={index + 1}
            locked={send.isPending}
            onRemove={() => remove(draft)}
          />
        ))}
        {drafts.length === 0 && !refusal && (
          <EmptyState
            icon="camera-outline"
            title={t('post.empty')}
            message={t('post.emptyHint')}
          />
        )}
        {refusal ? (
          <Banner tint="warning" message={codeText(refusal)} />
        ) : (
          <PickButtons
            slotsLeft={MAX_PHOTOS_PER_CLASS - posted - drafts.length}
            disabled={send.isPending}
            onPicked={add}
          />
        )}
      </Card>
      {sendable.length > 0 && (
        <SendCard
          session={session}
          drafts={sendable}
          busy={send.isPending}
          onSend={() => send.mutate()}
        />
      )}
    </>
  );
}
