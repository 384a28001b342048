import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';

/** The main action of a page: full width on a phone, centered on a tablet. */
export function FooterButton(
  props: ComponentProps<typeof Button>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {alignSelf: 'center', width: '100%', maxWidth: 420},
});
