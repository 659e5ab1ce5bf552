import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../components/controls/Button';

/** White words on the viewer's dark ground, so that nothing outshines the photo. */
export function ViewerButton(props: ButtonProps): ReactElement {
  return <Button {...props} size="small" style={styles.bare} />;
}

const styles = StyleSheet.create({bare: {backgroundColor: 'transparent'}});
