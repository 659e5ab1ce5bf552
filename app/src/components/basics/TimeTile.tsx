import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Text} from './Text';

interface Props {
  time: string;
  day: string;
}

export const TimeTile = memo(function TimeTile({
  time,
  day,
}: Props): ReactElement {
  const styles = useStyles();
  // "6:00 PM" is written smaller, so that every tile is as wide as the next.
  const long = time.length > 5;

  return (
    <View style={[styles.tile, long && styles.wide]}>
      <Text variant={long ? 'tag' : 'label'} maxFontSizeMultiplier={1.5}>
        {time}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {day}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  tile: {
    minWidth: 56,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  wide: {minWidth: 68},
}));
