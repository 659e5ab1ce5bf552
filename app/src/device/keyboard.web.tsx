import {ScrollView, View} from 'react-native';
import type * as native from './keyboard';

// A browser keeps the focused field in view by itself.

export const KeyboardRoot: typeof native.KeyboardRoot = ({children}) => (
  <>{children}</>
);

export const AboveKeyboard: typeof native.AboveKeyboard = props => (
  <View {...props} />
);

export const KeyboardScrollView: typeof native.KeyboardScrollView = props => (
  <ScrollView keyboardShouldPersistTaps="handled" {...props} />
);
