import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ChipButton, ChipBar } from '../controls/ChipButton';
import { IconAction } from '../controls/IconAction';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { WindowFocusContext } from '../overlays/SheetWindow';
import { usePalette } from '../theme/palette';
import { useBoxStyles } from './boxStyles';
import { FieldFrame, type FieldWords } from './FieldFrame';

export interface TextBoxProps extends FieldWords, Omit<TextInputProps, 'onChange'> {
  onChange?: (text: string) => void;
  /** A pill has no room for its label, and shows it as the placeholder. */
  look?: 'box' | 'pill';
  icon?: IconName;
  secure?: boolean;
  prefix?: string;
  suffix?: string;
  /** A button at the end of the box. */
  action?: ReactNode;
  /** Offered as chips under the box, narrowed by what is typed. */
  suggestions?: readonly string[];
  ref?: Ref<TextInput>;
}

const MOST_SUGGESTIONS = 4;

/** A text input with its label inside the box and its error under it. */
export function TextBox({
  label,
  hint,
  error,
  onChange,
  look = 'box',
  icon,
  secure,
  prefix,
  suffix,
  action,
  suggestions,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const palette = usePalette();
  const styles = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const hasWindowFocus = use(WindowFocusContext);
  const isFocusDeferred = !!autoFocus && !hasWindowFocus;
  const pill = look === 'pill';
  // Lines that scroll would run through the label.
  const underLabel = !pill && !input.multiline;
  const offered = suggestions ? narrow(suggestions, input.value ?? '') : [];
  return (
    <FieldFrame hint={hint} error={error}>
      <View style={[styles.box, pill && styles.pill, focused && styles.focused, !!error && styles.wrong]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone={input.value ? 'ink' : 'muted'} />
          </View>
        )}
        <View style={styles.middle}>
          {!pill && (
            <Text aria-hidden variant="caption" tone={error ? 'alert' : 'muted'} style={styles.label}>
              {label}
            </Text>
          )}
          <View style={[styles.entry, underLabel && styles.entryUnderLabel]}>
            {prefix ? (
              <Text variant="item" tone={input.value ? 'ink' : 'muted'} style={styles.prefix}>
                {prefix}
              </Text>
            ) : null}
            <TextInput
              // autoFocus takes effect only on mount.
              key={String(isFocusDeferred)}
              autoFocus={autoFocus && hasWindowFocus}
              aria-label={label}
              aria-invalid={!!error}
              placeholder={pill ? label : undefined}
              placeholderTextColor={pill ? palette.muted : palette.idle}
              cursorColor={palette.ink}
              selectionHandleColor={palette.ink}
              selectionColor={palette.idle}
              secureTextEntry={secure && !revealed}
              autoCapitalize={secure ? 'none' : undefined}
              autoComplete="off"
              autoCorrect={!!input.multiline}
              onChangeText={onChange}
              onFocus={(event) => {
                setFocused(true);
                onFocus?.(event);
              }}
              onBlur={(event) => {
                setFocused(false);
                onBlur?.(event);
              }}
              style={[
                styles.input,
                underLabel && styles.underLabel,
                input.multiline && styles.multiline,
                input.value === '' && styles.empty,
                style,
              ]}
              {...input}
            />
            {suffix ? (
              <Text variant="detail" tone="muted" style={styles.suffix}>
                {suffix}
              </Text>
            ) : null}
          </View>
        </View>
        {secure && (
          <IconAction
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {action}
      </View>
      {offered.length > 0 && (
        <ChipBar>
          {offered.map((text) => (
            <ChipButton key={text} label={text} onPress={() => onChange?.(text)} />
          ))}
        </ChipBar>
      )}
    </FieldFrame>
  );
}

function narrow(suggestions: readonly string[], typed: string): string[] {
  const sought = typed.trim().toLowerCase();
  return suggestions
    .filter((text) => text !== typed && text.toLowerCase().includes(sought))
    .slice(0, MOST_SUGGESTIONS);
}
