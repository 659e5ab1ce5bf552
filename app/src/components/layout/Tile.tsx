import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fonts} from '../../utils/fonts';
import {space} from '../../utils/sizes';
import type {IconName} from '../basics/Icon';
import {IconDisc} from '../basics/IconDisc';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {Touchable} from '../controls/Touchable';

/** Keeps a word of twelve letters within half a small phone. */
const LARGEST_LABEL = 1.6;

interface Props {
  label: string;
  caption?: string;
  icon?: IconName;
  /** A drawing about 58 across, in place of the icon. */
  art?: ReactNode;
  onPress?: () => unknown;
  busy?: boolean;
  'aria-label'?: string;
}

export function Tile({
  label,
  caption,
  icon,
  art,
  onPress,
  busy = false,
  'aria-label': name,
}: Props): ReactElement {
  const cramped = useIsCramped();
  const style = [styles.tile, cramped && styles.twoAcross];
  const content = (
    <>
      <View aria-hidden style={styles.art}>
        {icon ? <IconDisc icon={icon} size={58} /> : art}
      </View>
      <Text
        variant="caption"
        color="text"
        centered
        maxFontSizeMultiplier={LARGEST_LABEL}
        style={styles.label}>
        {label}
      </Text>
      {!!caption && (
        <Text variant="caption" centered maxFontSizeMultiplier={LARGEST_LABEL}>
          {caption}
        </Text>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={name}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {width: '33.33%', alignItems: 'center', paddingHorizontal: space.xs},
  twoAcross: {width: '50%'},
  art: {marginBottom: space.xs},
  label: {fontFamily: fonts.medium, maxWidth: '100%'},
});
