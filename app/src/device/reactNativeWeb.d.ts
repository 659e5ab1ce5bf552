declare module 'react-native-web' {
  import type {ComponentProps, ReactElement} from 'react';
  import type {StyleProp, TextStyle} from 'react-native';

  /** A DOM element that takes React Native's styles. */
  export function unstable_createElement(
    tag: 'input',
    props: Omit<ComponentProps<'input'>, 'style'> & {
      style: StyleProp<TextStyle>;
    },
  ): ReactElement;
}
