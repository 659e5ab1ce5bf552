import NativeClipboard from '@react-native-clipboard/clipboard';

export interface Clipboard {
  /** Rejects when a browser refuses. */
  copy: (text: string) => Promise<void>;
}

export const clipboard: Clipboard = {
  copy: text => Promise.resolve(NativeClipboard.setString(text)),
};
