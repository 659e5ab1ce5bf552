import {PICTURE_SIZE} from '@group-fitness/domain/publicProfile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {showToast} from '../../../components/overlays/toast';
import {share} from '../../../device/share';
import {useImageUri} from '../../../hooks/useImageUri';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {
  fetchPicture,
  imageQuery,
  refreshFigures,
} from '../../../services/publicProfile.api';
import {radius} from '../../../utils/sizes';

async function sharePicture() {
  await refreshFigures();
  return share.image({
    name: 'my-progress.png',
    mimeType: 'image/png',
    bytes: await fetchPicture(),
  });
}

/** `version` changes with whatever the picture shows. */
export function PictureCard({version}: {version: string}): ReactElement {
  const {t} = useTranslation('publicProfile');
  const query = useRead(imageQuery('GET /me/public-profile/picture', version));
  const uri = useImageUri(query.data, 'image/png');
  const send = useWrite(sharePicture, {
    onSuccess: outcome => outcome === 'saved' && showToast(t('pictureSaved')),
  });

  return (
    <Card title={t('picture')} subtitle={t('pictureHint')}>
      <Loaded query={query}>
        {() => (
          <Image
            source={{uri}}
            aria-label={t('picture')}
            style={styles.picture}
          />
        )}
      </Loaded>
      <Button
        variant="outline"
        icon="image-outline"
        label={t('sharePicture')}
        busy={send.isPending}
        onPress={() => send.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: PICTURE_SIZE.width / PICTURE_SIZE.height,
    borderRadius: radius.panel,
  },
});
