import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

interface Props {
  /** False while a sheet or another screen needs the keyboard. */
  listening: boolean;
  onScan(text: string): void;
}

/** An EID reader is a hardware keyboard that ends each read with Enter. This unseen field takes what it types. */
export function ReaderInput({ listening, onScan }: Props): ReactNode {
  return listening ? <FocusedField onScan={onScan} /> : null;
}

function FocusedField({ onScan }: Pick<Props, 'onScan'>): ReactNode {
  const field = useRef<TextInput>(null);
  const taken = useRef('');
  useEffect(() => field.current?.focus(), []);

  function submit(text: string): void {
    // A phone ignores `clear` once the next read has begun, and then the last one is still in front.
    const fresh =
      text.startsWith(taken.current) && text !== taken.current ? text.slice(taken.current.length) : text;
    taken.current = text;
    field.current?.clear();
    if (fresh.trim()) onScan(fresh.trim());
  }

  return (
    <TextInput
      ref={field}
      aria-label="EID reader"
      // The effect can run before the native screen is attached. autoFocus applies when it is.
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => {
        if (text.length <= taken.current.length) taken.current = '';
      }}
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      onBlur={() => field.current?.focus()}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 48, height: 48, opacity: 0, pointerEvents: 'none' },
});
