import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlays/toast';
import {
  useConfirmedWrite,
  type ConfirmedWrite,
} from '../../hooks/useConfirmedWrite';
import {blockPerson} from '../../services/moderation.api';

/** Without a name, the question speaks of a photo's sender, whom the app knows by id alone. */
export function useBlock(name?: string): ConfirmedWrite<string> {
  const {t} = useTranslation('moderation');

  return useConfirmedWrite(blockPerson, {
    question: {
      title: name ? t('blockQuestion', {name}) : t('blockSenderQuestion'),
      message: t('blockHint'),
      confirmLabel: t('block'),
    },
    onSuccess: () =>
      showToast(name ? t('blocked', {name}) : t('senderBlocked')),
  });
}
