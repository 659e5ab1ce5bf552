import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {fonts} from '../../utils/fonts';
import {COLUMN_WIDTH, radius, space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {Touchable} from './Touchable';

/** How much of the earlier tabs stays in view beside the active one. */
const LEAD_IN = 110;

interface Props<Key> {
  tabs: readonly {key: Key; label: string}[];
  active: Key;
  onSelect: (key: Key) => void;
}

/** Tabs on the gradient, for a screen's `subHeader`. */
export function PillTabs<Key extends string>({
  tabs,
  active,
  onSelect,
}: Props<Key>): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  // A mouse cannot scroll sideways, so in a wide window the tabs wrap.
  const wide = useWindowDimensions().width >= COLUMN_WIDTH;
  const offset = offsets[active] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({
      x: Math.max(0, offset - LEAD_IN),
      animated: false,
    });
  }, [offset]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}>
      <View role="tablist" style={[styles.tabs, wide && styles.wrapping]}>
        {tabs.map(({key, label}) => {
          const selected = key === active;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => onSelect(key)}
              onLayout={({nativeEvent: {layout}}) =>
                setOffsets(known => ({...known, [key]: layout.x}))
              }
              style={[styles.tab, selected && styles.selected]}>
              <Text
                variant="label"
                color={selected ? 'action' : 'inverse'}
                maxFontSizeMultiplier={1.4}
                style={!selected && styles.quiet}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    paddingTop: space.edge,
    paddingBottom: space.xs,
    paddingHorizontal: space.edge,
  },
  wrapping: {width: COLUMN_WIDTH, flexWrap: 'wrap', justifyContent: 'center'},
  tab: {
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radius.pill,
  },
  selected: {backgroundColor: colors.card},
  quiet: {fontFamily: fonts.medium},
}));
