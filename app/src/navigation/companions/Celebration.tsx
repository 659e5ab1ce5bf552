import {isMet} from '@group-fitness/domain/streak';
import type {TrophyCode} from '@group-fitness/domain/trophies';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {announce} from '../../components/basics/announce';
import {Text} from '../../components/basics/Text';
import type {MyProgress} from '../../hooks/useProgress';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {TrophyArt} from '../../widgets/progress/TrophyArt';

const SHOWN_MS = 3500;
const ABOVE_TAB_BAR = 96;

/** Cheers, one at a time, for what is achieved while the app is open. It never takes a tap. */
export function Celebration({progress}: {progress: MyProgress}): ReactNode {
  const {t} = useTranslation('progress');
  const {unlocked, week, streak} = progress;
  const achieved = [...unlocked, ...(isMet(week) ? [week.id] : [])];
  const [cheered, setCheered] = useState(achieved);
  const next = achieved.find(key => !cheered.includes(key));

  useEffect(() => {
    if (!next) return;
    const timer = setTimeout(
      () => setCheered(keys => [...keys, next]),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [next]);

  if (!next) return null;
  const trophy = unlocked.find(code => code === next);
  return trophy ? (
    <Cheer
      key={next}
      art={trophy}
      title={t('celebration.trophy')}
      detail={t(`trophies.${trophy}`)}
    />
  ) : (
    <Cheer
      key={next}
      art="streak_4"
      title={t('celebration.week')}
      detail={t('celebration.streak', {count: streak.current})}
    />
  );
}

interface CheerProps {
  art: TrophyCode;
  title: string;
  detail: string;
}

function Cheer({art, title, detail}: CheerProps): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const scale = useSharedValue(0.6);
  const popping = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => {
    scale.set(withSpring(1, {duration: 500, dampingRatio: 0.5}));
    announce(`${title}. ${detail}`);
  }, [scale, title, detail]);

  return (
    <View style={[styles.layer, {bottom: bottom + ABOVE_TAB_BAR}]}>
      <Animated.View style={[styles.cheer, popping]}>
        <TrophyArt code={art} unlocked size={52} />
        <View style={styles.words}>
          <Text variant="heading" color="inverse">
            {title}
          </Text>
          <Text color="inverse">{detail}</Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cheer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '100%',
    padding: space.md,
    paddingRight: space.xl,
    borderRadius: radius.bar,
    backgroundColor: colors.header,
  },
  words: {flexShrink: 1},
}));
