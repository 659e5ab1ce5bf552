import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/layout/Banner';
import {showToast} from '../../components/overlays/toast';
import {useMe} from '../../hooks/useMe';
import {useRead} from '../../hooks/useRead';
import {useWrite} from '../../hooks/useWrite';
import {resendConfirmation, serverQuery} from '../../services/accounts.api';

export function UnconfirmedNotice(): ReactElement | null {
  const {t} = useTranslation('accounts');
  const {email, emailConfirmed} = useMe();
  const hasMail = useRead(serverQuery).data?.mailConfigured ?? true;
  const resend = useWrite(resendConfirmation, {
    onSuccess: () =>
      hasMail
        ? showToast(t('confirm.resent'))
        : showToast(t('askForLink.noMail'), {kind: 'info'}),
  });
  if (emailConfirmed) return null;

  return (
    <Banner
      tint="warning"
      icon="email-outline"
      title={t('confirm.notice')}
      message={
        hasMail ? t('confirm.noticeHint', {email}) : t('askForLink.noMail')
      }
      action={{
        label: t('confirm.resend'),
        onPress: () => resend.isPending || resend.mutate(),
      }}
    />
  );
}
