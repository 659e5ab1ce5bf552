import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {IconButton} from '../../../components/controls/IconButton';
import {Banner} from '../../../components/layout/Banner';
import {codeText} from '../../../utils/apiError';
import {themedStyles} from '../../../utils/colors';
import {radius, space} from '../../../utils/sizes';
import type {Draft} from './useDrafts';

interface Props {
  draft: Draft;
  number: number;
  locked: boolean;
  onRemove: () => void;
}

export function DraftRow({
  draft: {photo, progress, failure},
  number,
  locked,
  onRemove,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('photos');

  return (
    <>
      <View style={styles.row}>
        <View style={styles.preview}>
          {/* Shows through for a file that only the server can decode. */}
          <Icon name="image" size={32} color="outline" />
          <Image
            source={{uri: photo.previewUri}}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text variant="label">{t('post.draft', {number})}</Text>
          {progress !== undefined && (
            <ProgressBar
              label={t('post.sending', {number})}
              progress={progress}
            />
          )}

          {progress === undefined && !failure && (
            <Text variant="caption">{t('post.ready')}</Text>
          )}
        </Stack>
        <IconButton
          icon="close"
          color="muted"
          label={t('post.remove', {number})}
          disabled={locked}
          onPress={onRemove}
        />
      </View>
      {failure && <Banner tint="danger" message={codeText(failure)} />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  preview: {
    width: '38%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
  words: {flex: 1},
}));
