import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius, RING_OVERLAP, space} from '../../utils/sizes';
import {SectionTitle} from './SectionTitle';

interface Props {
  title?: string;
  subtitle?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  /** Leaves room for the `RingHero` just above. */
  underRing?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  action,
  underRing,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, underRing && styles.underRing, style]}>
      {!!title && (
        <SectionTitle title={title} subtitle={subtitle} action={action} />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: 16,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  underRing: {paddingTop: RING_OVERLAP + 10},
}));
