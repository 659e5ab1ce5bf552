import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/layout/Banner';
import {useKeptLink} from '../../../core/keptLink';
import {useSignedIn} from '../../../core/signedIn';
import {useRead} from '../../../hooks/useRead';
import {countUnsent} from '../../../services/queue/items';

/** Why the person is here, and what is waiting for them. */
export function SignInNotices(): ReactElement {
  const {t} = useTranslation('accounts');
  const expired = useSignedIn(state => state.expired);
  const {link} = useKeptLink();
  const {data: count = 0} = useRead({
    queryKey: ['unsent'],
    queryFn: countUnsent,
    gcTime: 0,
  });

  return (
    <>
      {expired && <Banner tint="warning" message={t('signIn.expired')} />}
      {count > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={t('signIn.unsent', {count})}
        />
      )}
      {link && (
        <Banner message={t(link.isInvitation ? 'invited' : 'linkKept')} />
      )}
    </>
  );
}
