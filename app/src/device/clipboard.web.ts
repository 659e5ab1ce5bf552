import type {Clipboard} from './clipboard';

export const clipboard: Clipboard = {
  async copy(text) {
    await navigator.clipboard.writeText(text);
  },
};
