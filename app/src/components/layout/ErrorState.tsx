import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {errorText} from '../../utils/apiError';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation('common');

  return (
    <View role="alert">
      <EmptyState
        icon="cloud-alert-outline"
        tint="warning"
        title={t('loadFailed')}
        message={errorText(error)}
        action={{label: t('retry'), variant: 'outline', onPress: onRetry}}
      />
    </View>
  );
}
