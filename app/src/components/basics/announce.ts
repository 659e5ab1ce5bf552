import {AccessibilityInfo} from 'react-native';

/** Speaks on a phone. A browser reads `alert` and `status` roles by itself. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
