import type { ReactNode } from 'react';

import { ListLine, Section } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { groupBy } from '@/src/ranch/core';
import { REPORTS, reportsFor, reportTitle } from '@/src/ranch/reports/catalog';

import { useNavigator } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { REPORT_ICONS } from './icons';

export function ReportsScreen(): ReactNode {
  const ranch = useRanch();
  const navigator = useNavigator();
  const sections = groupBy(reportsFor(ranch.role), (name) => (REPORTS[name].isFinancial ? 'Money' : 'Herd'));
  return (
    <StackPage hasInputs={false} title="Reports">
      {[...sections].map(([title, names]) => (
        <Section key={title} title={title}>
          {names.map((name) => (
            <ListLine
              key={name}
              icon={REPORT_ICONS[name]}
              title={reportTitle(ranch, name)}
              detail={REPORTS[name].about}
              chevron
              onPress={() => navigator.navigate('Report', { name })}
            />
          ))}
        </Section>
      ))}
    </StackPage>
  );
}
