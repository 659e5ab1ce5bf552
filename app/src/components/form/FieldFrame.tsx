import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../basics/Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Lets the control point at the hint or error. */
  noteId?: string;
  children: ReactNode;
}

/** A label over a control, and its error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.field}>
      {/* The control carries the same words as its own name. */}
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text id={noteId} variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6, marginBottom: 4}});
