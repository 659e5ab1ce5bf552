import {memo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../utils/colors';
import {radius, space, TOUCH_TARGET} from '../../utils/sizes';
import {BrandMark} from '../basics/BrandMark';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {IconButton} from '../controls/IconButton';

/** On a narrower screen the mark stands for the app's name, to leave room for the tribe's. */
const ROOM_FOR_NAME = 360;
const HEADING = {role: 'heading', 'aria-level': 1} as const;

interface Props {
  /** The app's name unless given. */
  title?: string;
  onBack?: () => void;
  right?: ReactNode;
}

export const Header = memo(function Header({
  title,
  onBack,
  right,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('common');
  const {top} = useSafeAreaInsets();
  const cramped = useIsCramped();
  const narrow = useWindowDimensions().width < ROOM_FOR_NAME || cramped;
  const markOnly = narrow && !title && !onBack && !!right;

  return (
    <View style={styles.edge}>
      <View
        style={[
          styles.bar,
          narrow && !markOnly && styles.wrapping,
          {paddingTop: Math.max(top, space.sm)},
        ]}>
        <View style={styles.lead}>
          {onBack ? (
            <IconButton
              icon="chevron-left"
              label={t('back')}
              color="inverse"
              onPress={onBack}
            />
          ) : (
            <View
              {...(markOnly && {
                ...HEADING,
                accessible: true,
                'aria-label': t('appName'),
              })}
              style={styles.mark}>
              <BrandMark />
            </View>
          )}
          {!markOnly && (
            <Text
              {...HEADING}
              variant="heading"
              color="inverse"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}>
              {title ?? t('appName')}
            </Text>
          )}
        </View>
        <View style={[styles.right, narrow && styles.wideRight]}>{right}</View>
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  edge: {
    paddingBottom: 4,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.headerEdge,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: 3,
    borderBottomLeftRadius: 20,
    borderBottomRightRadius: 20,
    backgroundColor: colors.header,
  },
  mark: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: 6,
  },
  wrapping: {flexWrap: 'wrap'},
  lead: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {marginRight: space.sm},
  right: {flexDirection: 'row', alignItems: 'center', maxWidth: '55%'},
  wideRight: {maxWidth: '84%', marginLeft: 'auto'},
}));
