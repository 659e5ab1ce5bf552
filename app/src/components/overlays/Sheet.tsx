import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AboveKeyboard} from '../../device/keyboard';
import {themedStyles} from '../../utils/colors';
import {COLUMN_WIDTH, radius, space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {useIsCramped} from '../basics/useIsCramped';
import {IconButton} from '../controls/IconButton';
import {SectionTitle} from '../layout/SectionTitle';
import {ConfirmHost} from './confirm';
import {Overlay} from './Overlay';
import {ToastHost} from './toast';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays put above the scrolling content, and keeps the sheet at full height. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** A panel at the foot of the screen. Its children exist only while it is open. */
export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  pinned,
  children,
}: Props): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation('common');
  const {top, bottom} = useSafeAreaInsets();
  // Large text needs the height, so the subtitle then scrolls with the content.
  const cramped = useIsCramped();
  if (!visible) return null;

  return (
    <Overlay label={title} onDismiss={onClose}>
      <AboveKeyboard style={[styles.layer, {paddingTop: top + space.xl}]}>
        <View style={[styles.sheet, !!pinned && styles.tall]}>
          <View style={styles.head}>
            <View style={styles.titleRow}>
              <View style={styles.title}>
                <SectionTitle
                  title={title}
                  subtitle={cramped ? undefined : subtitle}
                />
              </View>
              <IconButton
                icon="close"
                color="muted"
                label={t('close')}
                onPress={onClose}
              />
            </View>
            {pinned}
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: bottom + space.xl},
            ]}>
            {cramped && !!subtitle && <Text variant="caption">{subtitle}</Text>}
            {children}
          </ScrollView>
        </View>
      </AboveKeyboard>
      {/* A modal covers the app's own hosts, so it carries a pair. */}
      <ConfirmHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
  },
  tall: {flexGrow: 1},
  head: {
    gap: space.sm,
    paddingBottom: space.xs,
    paddingTop: 14,
    paddingHorizontal: space.xl,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  content: {gap: space.md, paddingTop: space.sm, paddingHorizontal: space.xl},
}));
