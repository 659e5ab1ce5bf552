import type {Photo} from '@group-fitness/domain/api/photos';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {Button} from '../../components/controls/Button';
import {useColors} from '../../utils/colors';
import {usePhotoUri} from './usePhotoUri';
import {useZoom} from './useZoom';

interface Props {
  photo: Photo;
  staffOf?: string;
  label: string;
  onSwipe: (by: 1 | -1) => void;
}

export function ZoomablePhoto({
  photo,
  staffOf,
  label,
  onSwipe,
}: Props): ReactElement {
  const colors = useColors();
  const {t} = useTranslation(['photos', 'common']);
  const address = {photoId: photo.id, staffOf};
  const full = usePhotoUri(address, 'full');
  const small = usePhotoUri(address, 'small');
  const uri = full.uri ?? small.uri;
  const {gesture, style, onLayout} = useZoom(photo, onSwipe);

  return (
    <View style={styles.stage} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, style]}>
            {uri ? (
              <Image
                accessible
                aria-label={label}
                source={{uri}}
                resizeMode="contain"
                style={styles.fill}
              />
            ) : (
              !full.retry && (
                <ActivityIndicator
                  aria-label={t('common:loading')}
                  color={colors.inverse}
                  style={styles.fill}
                />
              )
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {full.retry && (
        <Button
          size="small"
          icon="refresh"
          label={t('reload')}
          onPress={full.retry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  retry: {position: 'absolute', bottom: 0, alignSelf: 'center'},
});
