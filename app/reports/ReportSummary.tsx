import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnChart, FigureStrip, FigureTile, ResultsBox, Section } from '@/components';
import { LAYOUT, SPACE } from '@/constants/theme';
import type { Report } from '@/src/ranch/reports/report';
import { formatNumber, type NumberStyle } from '@/src/records/numbers';

interface Props {
  report: Report;
  numberStyle: NumberStyle;
}

export function ReportSummary({ report: { figures, facts = [], chart }, numberStyle }: Props): ReactNode {
  return (
    <View style={styles.summary}>
      <FigureStrip>
        {figures.map((figure) => (
          <FigureTile key={figure.label} {...figure} />
        ))}
      </FigureStrip>
      <ResultsBox lines={facts} />
      {chart && (
        <Section title={chart.title}>
          <ColumnChart
            label={chart.title}
            columns={chart.columns}
            format={(value) => formatNumber(value, numberStyle, 0)}
            height={112}
          />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: LAYOUT.gap, paddingBottom: SPACE.xs, overflow: 'hidden' },
});
