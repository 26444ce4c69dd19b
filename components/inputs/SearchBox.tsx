import type { ReactNode } from 'react';
import { IconAction } from '../controls/IconAction';
import { PINNED_FONT_SCALE } from '../display/fontScale';
import { TextBox, type TextBoxProps } from './TextBox';

/** The grey search pill, with a button that clears it. */
export function SearchBox(
  props: TextBoxProps & { value: string; onChange: (text: string) => void },
): ReactNode {
  return (
    <TextBox
      look="pill"
      icon="magnify"
      role="searchbox"
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="search"
      maxFontSizeMultiplier={PINNED_FONT_SCALE}
      action={
        props.value !== '' && <IconAction icon="close" label="Clear" onPress={() => props.onChange('')} />
      }
      {...props}
    />
  );
}
