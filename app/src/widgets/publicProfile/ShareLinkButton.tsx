import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {useProfileLink} from './useProfileLink';

export function ShareLinkButton({url}: {url: string}): ReactElement {
  const {t} = useTranslation('publicProfile');

  return (
    <Button
      icon="share-variant"
      label={t('share')}
      onPress={useProfileLink(url).share}
    />
  );
}
