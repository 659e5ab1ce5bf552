import {StyleSheet, type TextStyle} from 'react-native';

/** One style for each entry of a table. A browser draws these faster than styles made while drawing. */
export function stylesFor<Name extends string, Value>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Value>(table).map(
    ([name, value]) => [name, styleOf(value)] as const,
  );
  return StyleSheet.create(Object.fromEntries(entries)) as Record<
    Name,
    TextStyle
  >;
}
