import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {Touchable} from '../../components/controls/Touchable';
import type {PhotoAddress} from '../../services/photos.api';
import {themedStyles} from '../../utils/colors';
import {radius} from '../../utils/sizes';
import {usePhotoUri} from './usePhotoUri';

interface Props extends PhotoAddress {
  label: string;
  onOpen: () => void;
  style: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A photo's small version, which opens it. */
export function PhotoTile({
  label,
  onOpen,
  style,
  children,
  ...address
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('photos');
  const {uri, retry} = usePhotoUri(address, 'small');

  return (
    <Touchable
      aria-label={retry ? t('reload') : label}
      onPress={retry ?? onOpen}
      style={[styles.tile, style]}>
      {uri ? (
        <Image
          source={{uri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={retry ? 'refresh' : 'image'} size={32} color="outline" />
      )}
      {children}
    </Touchable>
  );
}

/** Stands for a photo that is not mine to see. */
export function LockedTile({style}: Pick<Props, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <Icon name="lock" color="outline" />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
}));
