import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ErrorState} from '../../../components/layout/ErrorState';
import {Screen} from '../../../components/layout/Screen';
import {Skeleton} from '../../../components/layout/Skeleton';
import {useMe} from '../../../hooks/useMe';
import {confirmEmail} from '../../../services/accounts.api';
import {withRereads} from '../../../services/request';
import {codeOf, errorText, isTemporary} from '../../../utils/apiError';
import {UnconfirmedNotice} from '../../../widgets/account/UnconfirmedNotice';
import {useFrame} from '../../../widgets/frame/useFrame';

/** It needs the account's own sign-in, which no mail scanner has, so it waits for no press. */
export function ConfirmEmailScreen({
  route: {params},
}: StaticScreenProps<{token: string}>): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const {email} = useMe();
  const {mutate, error, isSuccess} = useMutation({
    // The words below name the address, so they wait until it is the new one.
    mutationFn: async (token: string) =>
      (await withRereads(confirmEmail(token))).shown,
  });
  useEffect(() => mutate(params.token), [mutate, params.token]);
  const carryOn = {
    label: t('confirm.carryOn'),
    onPress: () => navigation.goBack(),
  };

  const outcome = (): ReactElement => {
    if (isSuccess) {
      return (
        <EmptyState
          icon="email-check-outline"
          tint="success"
          title={t('confirm.done')}
          message={t('confirm.doneHint', {email})}
          action={carryOn}
        />
      );
    }
    if (!error) return <Skeleton rows={1} />;
    if (isTemporary(codeOf(error)))
      return <ErrorState error={error} onRetry={() => mutate(params.token)} />;
    return (
      <EmptyState
        icon="email-alert-outline"
        tint="warning"
        title={t('confirm.failed')}
        message={errorText(error)}
        action={{...carryOn, variant: 'outline'}}>
        <UnconfirmedNotice />
      </EmptyState>
    );
  };

  return (
    <Screen {...useFrame(t('confirm.title'))}>
      <Card>{outcome()}</Card>
    </Screen>
  );
}
