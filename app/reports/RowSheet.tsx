import type { ReactNode } from 'react';

import { ActionButton, ResultsBox, Sheet } from '@/components';
import type { Ranch } from '@/src/ranch/core';
import { callName } from '@/src/ranch/herd/words';
import { cellText, type Report, type ReportRow } from '@/src/ranch/reports/report';
import { dotted } from '@/src/records/text';

import { useNavigator } from '../navigation/routes';

interface Props {
  ranch: Ranch;
  report: Report;
  row: ReportRow;
  onClose(): void;
}

/** Every column of one row, and the way to the record behind it. */
export function RowSheet({ ranch, report: { columns, keyColumns = 1 }, row, onClose }: Props): ReactNode {
  const navigator = useNavigator();
  const lines = columns.map((column, index) => ({
    label: column.title,
    value: cellText(row.cells[index], column, ranch.measures.style),
  }));
  const animal = ranch.animal(row.animalId);
  const trade = ranch.get('transactions', row.tradeId);
  const behind = animal ? callName(animal) : trade && `the ${trade.kind}`;

  function open(): void {
    onClose();
    if (animal) navigator.push('Animal', { id: animal.id });
    if (trade) navigator.push('TradeForm', { id: trade.id, kind: trade.kind });
  }

  return (
    <Sheet
      visible
      title={dotted(...lines.slice(0, keyColumns).map(({ value }) => value))}
      onClose={onClose}
      footer={behind && <ActionButton look="outline" label={`Open ${behind}`} onPress={open} />}
    >
      <ResultsBox lines={lines.slice(keyColumns).filter(({ value }) => value)} />
    </Sheet>
  );
}
