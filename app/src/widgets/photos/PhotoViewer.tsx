import type {Photo} from '@group-fitness/domain/api/photos';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/controls/IconButton';
import {ConfirmHost} from '../../components/overlays/confirm';
import {Overlay} from '../../components/overlays/Overlay';
import {ToastHost} from '../../components/overlays/toast';
import {themedStyles} from '../../utils/colors';
import {space, TOUCH_TARGET} from '../../utils/sizes';
import {TimeLeftBadge} from './expiry';
import {ZoomablePhoto} from './ZoomablePhoto';

interface Props {
  title: string;
  photos: Photo[];
  staffOf?: string;
  openId: string | undefined;
  /** Without an id, it closes. */
  onShow: (id?: string) => void;
  /** The buttons under the open photo. */
  actionsFor: (photo: Photo) => ReactNode;
}

/** Fills the screen with the open photo, and closes if that one expires or is taken down. */
export function PhotoViewer(props: Props): ReactNode {
  const {photos, openId, onShow} = props;
  const photo = photos.find(({id}) => id === openId);
  const isGone = openId !== undefined && !photo;
  // Otherwise it would spring open if the photo came back.
  useEffect(() => {
    if (isGone) onShow();
  }, [isGone, onShow]);
  return photo && <OpenViewer {...props} photo={photo} />;
}

function OpenViewer({
  title,
  photos,
  photo,
  staffOf,
  onShow,
  actionsFor,
}: Props & {photo: Photo}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation(['photos', 'common']);
  const {top, bottom} = useSafeAreaInsets();
  const index = photos.indexOf(photo);
  const label = t('numbered', {number: index + 1, total: photos.length});
  const step = (by: number): void => onShow((photos[index + by] ?? photo).id);

  return (
    <Overlay label={title} onDismiss={() => onShow()}>
      {/* On Android a modal is outside the app's own root for gestures. */}
      <GestureHandlerRootView
        style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={styles.bar}>
          <IconButton
            icon="close"
            color="inverse"
            label={t('common:close')}
            onPress={() => onShow()}
          />
          <Text
            variant="label"
            color="inverse"
            aria-live="polite"
            style={styles.grow}>
            {label}
          </Text>
          <TimeLeftBadge photo={photo} />
        </View>
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          staffOf={staffOf}
          label={label}
          onSwipe={step}
        />
        <View style={styles.bar}>
          <View style={styles.side}>
            {index > 0 && (
              <IconButton
                repeatable
                icon="chevron-left"
                color="inverse"
                label={t('viewer.previous')}
                onPress={() => step(-1)}
              />
            )}
          </View>
          <Stack row centered gap="sm" style={styles.grow}>
            {actionsFor(photo)}
          </Stack>
          <View style={styles.side}>
            {index < photos.length - 1 && (
              <IconButton
                repeatable
                icon="chevron-right"
                color="inverse"
                label={t('viewer.next')}
                onPress={() => step(1)}
              />
            )}
          </View>
        </View>
      </GestureHandlerRootView>
      <ConfirmHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  viewer: {flex: 1, backgroundColor: colors.header},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  grow: {flex: 1},
  side: {width: TOUCH_TARGET},
}));
