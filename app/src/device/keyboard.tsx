import type {ReactElement, ReactNode} from 'react';
import type {ScrollViewProps, ViewProps} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Room under the focused field for its error message. */
const ROOM_UNDER_FIELD = 56;

/** Goes once around the whole app. */
export function KeyboardRoot({children}: {children: ReactNode}): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/**
 * Ends above the keyboard. React Native's own view would not in a modal on Android,
 * where this library stops the window from being resized.
 */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** A ScrollView that keeps the focused field above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
