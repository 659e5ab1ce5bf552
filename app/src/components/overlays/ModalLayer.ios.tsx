import {type ReactElement, useLayoutEffect} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import type {ModalLayerProps} from './ModalLayer';

/**
 * A `Modal` is a view controller here. When two open or close together, one
 * fails to appear, or stays unseen and takes every tap. This is a plain view.
 * It covers the share sheet and the photo picker, so open neither from it.
 */
export function ModalLayer({label, children}: ModalLayerProps): ReactElement {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <FullWindowOverlay>
      <View
        aria-label={label}
        collapsable={false}
        // Otherwise a touch would bubble to whatever rendered the layer.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
