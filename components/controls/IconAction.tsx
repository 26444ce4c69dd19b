import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../display/Icon';
import type { Tone } from '../theme/palette';
import { Touchable, type Action } from './Touchable';

interface Props extends Required<Action> {
  tone?: Tone;
  disabled?: boolean;
}

/** A button that shows only an icon. Its label is spoken. */
export function IconAction({ icon, tone, ...control }: Props): ReactNode {
  return (
    <Touchable {...control} style={styles.button}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
