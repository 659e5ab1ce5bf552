import {appLink} from '@group-fitness/domain/links';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlays/toast';
import {clipboard} from '../../device/clipboard';
import {share} from '../../device/share';
import {useRead} from '../../hooks/useRead';
import {serverQuery} from '../../services/accounts.api';

interface Invitation {
  /** Undefined until the server's public address is known. */
  link: string | undefined;
  copyCode: () => Promise<void>;
  send: (message: string) => Promise<void>;
}

/** The ways to pass on a student's or a co-instructor's code. */
export function useInvitation(code: string): Invitation {
  const {t} = useTranslation('members');
  const publicUrl = useRead(serverQuery).data?.publicUrl;
  const link = publicUrl && appLink(publicUrl, 'invitation', code);
  const failed = (): void => showToast(t('invite.copyFailed'), {kind: 'error'});

  return {
    link,
    copyCode: () =>
      clipboard.copy(code).then(() => showToast(t('invite.copied')), failed),
    send: message =>
      share.text({message, url: link}).then(outcome => {
        if (outcome === 'copied') showToast(t('invite.messageCopied'));
      }, failed),
  };
}
