import {LIGHT, type Palette} from '@group-fitness/domain/palette';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

const PaletteContext = createContext<Palette>(LIGHT);

/** The one way to a colour, so that a screen follows the look that is in force. */
export const useColors = (): Palette => useContext(PaletteContext);

/** Makes a hook that gives what `make` builds from the colours, built once for each look. */
export function themed<Made>(make: (colors: Palette) => Made): () => Made {
  const made = new Map<Palette, Made>();
  return function useThemed() {
    const colors = useColors();
    if (!made.has(colors)) made.set(colors, make(colors));
    return made.get(colors) as Made;
  };
}

/** `StyleSheet.create` for styles that hold a colour. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Palette) => Styles,
): () => Styles {
  return themed(colors => StyleSheet.create(make(colors)));
}

export type ColorName = keyof Palette;

/** Pairs of ink and ground with a contrast of 4.5 or more. */
export const tints = {
  neutral: {ink: 'muted', ground: 'tile'},
  info: {ink: 'action', ground: 'actionSoft'},
  success: {ink: 'success', ground: 'successSoft'},
  warning: {ink: 'warning', ground: 'warningSoft'},
  danger: {ink: 'danger', ground: 'dangerSoft'},
} as const satisfies Record<string, Record<'ink' | 'ground', ColorName>>;

export type Tint = keyof typeof tints;
