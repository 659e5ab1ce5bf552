import {startTransition, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import {themedStyles} from '../../utils/colors';
import {COLUMN_WIDTH, radius, space} from '../../utils/sizes';
import {announce} from '../basics/announce';
import {IconDisc} from '../basics/IconDisc';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';
import {Touchable} from '../controls/Touchable';

const LOOKS = {
  success: {icon: 'check', tint: 'success'},
  error: {icon: 'alert-circle-outline', tint: 'danger'},
  info: {icon: 'bell-outline', tint: 'info'},
} as const;

type Kind = keyof typeof LOOKS;

interface Options {
  kind?: Kind;
  detail?: string;
  onPress?: () => void;
  /** Adds an Undo button, and time to reach it. */
  onUndo?: () => unknown;
}

type Extras = Pick<Options, 'onUndo'> & {onOpen?: () => void};

const TIME_TO_UNDO = 8000;

let showing: ToastShowParams | undefined;

function present(toast: ToastShowParams): void {
  // What has succeeded is drawn before the words about it.
  if (toast.type === 'success') startTransition(() => Toast.show(toast));
  else Toast.show(toast);
}

/** Shows a short message at the top of the screen, and announces it. */
export function showToast(
  message: string,
  {kind = 'success', detail, onPress, onUndo}: Options = {},
): void {
  announce([message, detail].filter(Boolean).join('. '));
  showing = {
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: onUndo ? TIME_TO_UNDO : kind === 'success' ? 3000 : 5000,
    props: {onOpen: onPress, onUndo} satisfies Extras,
    onHide: () => (showing = undefined),
  };
  present(showing);
}

function ToastCard({
  type,
  text1,
  text2,
  props: {onOpen, onUndo},
}: ToastConfigParams<Extras>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('common');
  const content = (
    <>
      <IconDisc {...LOOKS[type as Kind]} size={32} />
      <View style={styles.words}>
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          {text1}
        </Text>
        {!!text2 && (
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {text2}
          </Text>
        )}
      </View>
    </>
  );
  const closing = (action: () => unknown) => (): void => {
    Toast.hide();
    action();
  };

  return (
    <View
      role="alert"
      style={[styles.frame, !(onOpen ?? onUndo) && styles.untouchable]}>
      {onOpen ? (
        <Touchable onPress={closing(onOpen)} style={styles.toast}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.toast, onUndo && styles.withButton]}>
          {content}
          {onUndo && (
            <Button
              size="small"
              variant="text"
              label={t('undo')}
              onPress={closing(onUndo)}
            />
          )}
        </View>
      )}
    </View>
  );
}

// The library would keep a hidden toast where screen readers still find it.
const draw = (toast: ToastConfigParams<Extras>) =>
  toast.isVisible && <ToastCard {...toast} />;
const AT_ONCE = {type: 'timing', duration: 0} as const;
const CONFIG = {success: draw, error: draw, info: draw};

/** Mount last at the app's root, and last inside any `Modal`. */
export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  const still = useReducedMotion();
  // A toast outlives the sheet that it appeared in: the host behind takes it.
  useEffect(
    () => () => {
      if (showing) present(showing);
    },
    [],
  );

  // Under the header, so that Back stays within reach.
  return (
    <Toast
      config={CONFIG}
      animationConfig={still ? AT_ONCE : undefined}
      topOffset={Math.max(top, space.sm) + 56}
    />
  );
}

const useStyles = themedStyles(colors => ({
  frame: {maxWidth: COLUMN_WIDTH, paddingHorizontal: space.lg},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.edge,
    padding: space.edge,
    paddingRight: 20,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px ${colors.deepShadow}`,
  },
  withButton: {paddingRight: space.xs},
  untouchable: {pointerEvents: 'none'},
  words: {flexShrink: 1},
}));
