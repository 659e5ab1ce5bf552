import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {isSecondTap} from '../../utils/doubleTap';
import {ModalLayer} from './ModalLayer';

interface Props {
  label: string;
  /** A tap outside, Escape, or Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer over the dimmed app. Render it only while it is open. */
export function Overlay({label, onDismiss, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <ModalLayer label={label} onDismiss={onDismiss}>
      <View onAccessibilityEscape={onDismiss} style={styles.content}>
        {children}
      </View>
      {/* Last, so that the content takes the focus first. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={event => isSecondTap(event, 'scrim') || onDismiss()}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
    </ModalLayer>
  );
}

const useStyles = themedStyles(colors => ({
  content: {flex: 1, zIndex: 1, pointerEvents: 'box-none'},
  scrim: {backgroundColor: colors.scrim},
}));
