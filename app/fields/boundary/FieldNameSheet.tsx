import type { ReactNode } from 'react';

import { ActionButton, Sheet, TextBox } from '@/components';

interface Props {
  visible: boolean;
  name: string;
  error: string | undefined;
  formattedArea: string;
  onChange(name: string): void;
  onSubmit(): void;
  onClose(): void;
}

export function FieldNameSheet({
  name,
  error,
  formattedArea,
  onChange,
  onSubmit,
  ...sheet
}: Props): ReactNode {
  return (
    <Sheet
      {...sheet}
      title="Name this field"
      footer={<ActionButton label={`Save ${formattedArea}`} onPress={onSubmit} />}
    >
      <TextBox
        autoFocus
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        error={error}
        onChange={onChange}
        onSubmitEditing={onSubmit}
      />
    </Sheet>
  );
}
