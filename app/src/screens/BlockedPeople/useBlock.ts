import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toast';
import {
  type ConfirmedWrite,
  useConfirmedWrite,
} from '../../hooks/useConfirmedWrite';
import {BLOCK_READS, blockPerson} from '../../services/moderation.api';

/** Without a name, the question speaks of a photo's sender, whom the app knows by id alone. */
export function useBlock(name?: string): ConfirmedWrite<string> {
  const {t} = useTranslation('moderation');

  return useConfirmedWrite(blockPerson, {
    question: {
      title: name ? t('blockQuestion', {name}) : t('blockSenderQuestion'),
      message: t('blockHint'),
      confirmLabel: t('block'),
    },
    stale: BLOCK_READS,
    onSuccess: () =>
      showToast(name ? t('blocked', {name}) : t('senderBlocked')),
  });
}
