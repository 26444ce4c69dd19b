import { useState, type ReactNode } from 'react';

import { ActionButton, Sheet } from '@/components';
import { parsePosition, POSITION_FORMAT_ERROR } from '@/src/ranch/rain/position';
import type { Point } from '@/src/records/schemas/land';

import { PositionBox } from '../PositionBox';

interface Props {
  onSubmit(position: Point): void;
  onClose(): void;
}

export function PositionSheet({ onSubmit, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function handleChange(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  function handleSubmit(): void {
    const position = parsePosition(text);
    if (!position) return setError(POSITION_FORMAT_ERROR);
    onClose();
    onSubmit(position);
  }

  return (
    <Sheet
      visible
      title="Weather at a position"
      onClose={onClose}
      footer={<ActionButton label="Show history" onPress={handleSubmit} />}
    >
      <PositionBox value={text} error={error} onChange={handleChange} />
    </Sheet>
  );
}
