import {type FunctionComponent, memo} from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, for a control whose `onPress` is a new function each time. */
export function memoControl<Props extends {onPress: () => unknown}>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const Kept = memo(Control);
  return function WithLatestPress(props) {
    return <Kept {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
