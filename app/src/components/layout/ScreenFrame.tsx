import {useState, type ReactElement, type ReactNode} from 'react';
import {RefreshControl, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles, useColors} from '../../utils/colors';
import {COLUMN_WIDTH, radius, space, WIDE_WIDTH} from '../../utils/sizes';
import {Backdrop} from './Backdrop';
import {Header} from './Header';

export interface FrameProps {
  title?: string;
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Stays put under the header, as tab pills do. */
  subHeader?: ReactNode;
  /** Stays put above the content, as an offline notice does. */
  banner?: ReactNode;
  /** Pull to refresh. The spinner stays until the promise settles. */
  onRefresh?: () => unknown;
  /** The content may be wider than the column. */
  wide?: boolean;
}

interface Props extends FrameProps {
  children: (scrolling: ScrollViewProps) => ReactNode;
}

/** What `Screen` and `ListScreen` share: all but the scrolling view itself. */
export function ScreenFrame({
  title,
  onBack,
  headerRight,
  subHeader,
  banner,
  onRefresh,
  wide,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  };

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <Header title={title} onBack={onBack} right={headerRight} />
      </View>
      <View style={styles.body}>
        <Backdrop />
        <View style={styles.column}>{subHeader}</View>
        <View style={[styles.column, styles.banner]}>{banner}</View>
        {children({
          tabIndex: 0,
          keyboardShouldPersistTaps: 'handled',
          contentContainerStyle: [
            styles.column,
            styles.content,
            wide && styles.wide,
            // The tab bar's rounded corners overlap the end of the content.
            {paddingBottom: bottom + radius.bar + space.md},
          ],
          refreshControl: onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={() => void refresh()}
              tintColor={colors.inverse}
              colors={[colors.action]}
            />
          ),
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  header: {zIndex: 1},
  body: {flex: 1},
  column: {width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  wide: {maxWidth: WIDE_WIDTH},
  banner: {top: 6, gap: space.xs, paddingHorizontal: space.edge, zIndex: 1},
  content: {paddingTop: space.md, paddingHorizontal: space.edge},
}));
