import {type TextStyle, useWindowDimensions} from 'react-native';

export type TextSize = Pick<TextStyle, 'fontSize' | 'lineHeight'>;

/** The person's text size setting: 1 is the usual size. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A last style that enlarges text, by `limit` at most. Phones do that themselves. */
export const useEnlarged: (
  size: TextSize,
  limit: number,
) => TextSize | undefined = () => undefined;
