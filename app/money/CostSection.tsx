import type { ReactNode } from 'react';

import { ListLine, ResultsBox, Section } from '@/components';
import { calculateAnimalCost } from '@/src/ranch/money/cost';

import type { SectionProps } from '../herd/animal/section';
import { useNavigator } from '../navigation/routes';
import { tradeLine } from './tradeLine';

/** What an animal has cost, source by source, and its margin once it is sold. */
export function CostSection({ ranch, animal }: SectionProps): ReactNode {
  const navigator = useNavigator();
  if (ranch.role !== 'owner') return null;
  const { money } = ranch.measures;
  const { total, parts, purchase, sale } = calculateAnimalCost(ranch, animal);
  if (total === undefined && !sale) return null;
  return (
    <Section title="Costs">
      <ResultsBox
        lines={[
          ...parts.map(({ label, amount }) => ({ label, value: money.format(amount) })),
          parts.length !== 1 && { label: 'Total cost', value: money.format(total) },
          sale && { label: 'Sold for', value: money.format(sale.proceeds) },
          sale && {
            label: 'Margin',
            value: sale.margin === undefined ? 'Needs its purchase price' : money.format(sale.margin),
          },
        ]}
      />
      {[purchase, sale?.trade].map(
        (trade) => trade && <ListLine key={trade.id} chevron {...tradeLine(ranch, trade, navigator)} />,
      )}
    </Section>
  );
}
