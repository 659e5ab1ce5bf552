import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardScrollView} from '../../device/keyboard';
import {themedStyles} from '../../utils/colors';
import {COLUMN_WIDTH, scaled, space} from '../../utils/sizes';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Header} from './Header';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Under the card, such as the way to the other form. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The signed-out look: a white form card with one square corner. */
export function AuthScreen({
  title,
  subtitle,
  onBack,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <Header onBack={onBack} />
      <KeyboardScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingBottom: bottom + space.xl},
        ]}>
        <Stack style={styles.card}>
          <Stack gap="xs">
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {!!subtitle && <Text color="muted">{subtitle}</Text>}
          </Stack>
          {children}
        </Stack>
        {footer}
      </KeyboardScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.actionSoft},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  card: {
    paddingHorizontal: space.xl,
    paddingVertical: scaled(32),
    borderRadius: scaled(48),
    borderTopLeftRadius: 0,
    backgroundColor: colors.card,
    boxShadow: `0 10px 30px ${colors.shadow}`,
  },
}));
