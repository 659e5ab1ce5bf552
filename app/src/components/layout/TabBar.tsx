import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../controls/Touchable';

interface Props<Key> {
  tabs: readonly {key: Key; label: string; icon: IconName}[];
  active: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({
  tabs,
  active,
  onSelect,
}: Props<Key>): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(bottom, space.md)}]}>
      {tabs.map(({key, label, icon}) => {
        const selected = key === active;
        const color = selected ? 'action' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            onPress={() => onSelect(key)}
            style={styles.tab}>
            <View style={[styles.disc, selected && styles.selected]}>
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant={selected ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    // The screen shows through behind the rounded corners.
    marginTop: -radius.bar,
    paddingTop: 10,
    paddingHorizontal: 16,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: {flex: 1, alignItems: 'center'},
  disc: {
    width: 56,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 19,
  },
  selected: {backgroundColor: colors.actionSoft},
}));
