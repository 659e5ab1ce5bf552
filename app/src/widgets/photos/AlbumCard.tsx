import type {Album, Photo} from '@group-fitness/domain/api/photos';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/layout/Card';
import {themedStyles} from '../../utils/colors';
import {dotted} from '../../utils/format';
import {radius, space} from '../../utils/sizes';
import {AlbumHead} from './AlbumHead';
import {TimeLeftBadge, useUnexpired} from './expiry';
import {PhotoTile} from './PhotoTile';
import {PhotoViewer} from './PhotoViewer';
import {ReportAndBlockPhoto} from './ReportAndBlockPhoto';

const IN_A_ROW = 3;

export function AlbumCard({album}: {album: Album}): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation('photos');
  const photos = useUnexpired(album.photos);
  const [openId, setOpenId] = useState<string>();
  const [cover, ...others] = photos;
  if (!cover) return null;

  const unshown = others.length - IN_A_ROW;
  const moreAfter = (index: number): string | false =>
    index === IN_A_ROW && unshown > 0 && t('more', {count: unshown});
  const tile = ({id}: Photo, index: number): ReactElement => (
    <PhotoTile
      key={id}
      photoId={id}
      label={dotted(
        t('ofClass', {
          number: index + 1,
          total: photos.length,
          discipline: album.discipline,
        }),
        moreAfter(index),
      )}
      onOpen={() => setOpenId(id)}
      style={[
        index > 0 && styles.other,
        (index === 0 || others.length === 1) && styles.wide,
      ]}>
      {!!moreAfter(index) && (
        <View style={[StyleSheet.absoluteFill, styles.more]}>
          <Text variant="figure" color="inverse">
            {moreAfter(index)}
          </Text>
        </View>
      )}
    </PhotoTile>
  );

  return (
    <Card>
      <AlbumHead album={album}>
        <TimeLeftBadge photo={cover} />
      </AlbumHead>
      {tile(cover, 0)}
      {others.length > 0 && (
        <View style={styles.row}>
          {others
            .slice(0, IN_A_ROW)
            .map((photo, index) => tile(photo, index + 1))}
        </View>
      )}
      <PhotoViewer
        title={album.discipline}
        photos={photos}
        openId={openId}
        onShow={setOpenId}
        actionsFor={photo => <ReportAndBlockPhoto photo={photo} />}
      />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  wide: {aspectRatio: 3 / 2, borderRadius: radius.panel},
  row: {flexDirection: 'row', gap: space.sm},
  other: {flex: 1, aspectRatio: 4 / 3},
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
