import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useRead} from '../../../hooks/useRead';
import {
  previewQuery,
  publicProfileQuery,
} from '../../../services/publicProfile.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {LinkCard} from './LinkCard';
import {PictureCard} from './PictureCard';
import {StrangerCard} from './StrangerCard';

function Preview({url}: {url: string}): ReactElement {
  return (
    <>
      <Loaded card query={useRead(previewQuery)}>
        {view => (
          <>
            <StrangerCard view={view} url={url} />
            <PictureCard version={JSON.stringify(view)} />
          </>
        )}
      </Loaded>
      <LinkCard url={url} />
    </>
  );
}

export function PreviewScreen(): ReactElement {
  const {t} = useTranslation('publicProfile');
  return (
    <Screen {...useFrame(t('title'))}>
      <Loaded card query={useRead(publicProfileQuery)}>
        {({url, available}) =>
          url === null ? (
            <Card>
              <EmptyState
                icon="lock-outline"
                title={t('off')}
                message={t(available ? 'offHint' : 'locked')}
              />
            </Card>
          ) : (
            <Preview url={url} />
          )
        }
      </Loaded>
    </Screen>
  );
}
