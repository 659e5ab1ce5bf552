// react-native-web ignores the browser's text size setting.
import {create} from 'zustand';
import type {TextSize} from './fontScale';

const USUAL_SIZE = 16;

const readScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const useFontScale = create<number>(readScale);

// A change of the setting has no event of its own.
for (const event of ['focus', 'resize'])
  window.addEventListener(event, () => useFontScale.setState(readScale()));

export function useEnlarged(
  {fontSize, lineHeight}: TextSize,
  limit: number,
): TextSize | undefined {
  const scale = Math.min(useFontScale(), limit);
  if (scale <= 1) return undefined;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}
