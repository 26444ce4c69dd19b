import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { DayPicker, Inline, MenuChip, Strong, Text, TrendChart } from '@/components';
import { SPACE } from '@/constants/theme';
import { countedWeights, dailyGain } from '@/src/ranch/herd/gain';
import { addMonths, type Day, type DayRange } from '@/src/records/days';
import type { Saved } from '@/src/records/documents';
import type { Measures } from '@/src/records/measures';
import { counted } from '@/src/records/text';

/** Takes no `ranch`, so that a change to any other record does not redraw the chart. */
interface Props {
  allWeights: readonly Saved<'weights'>[];
  weanedOn: Day | undefined;
  today: Day;
  measures: Measures;
  /** Undefined takes in every weight. */
  range: DayRange | undefined;
  onRange(range: DayRange | undefined): void;
}

const ALL = 'All weights';
const PICKED = 'Pick dates';
const MIN_GAIN_WIDTH = 110;

/** The weight chart, and the gain over a range of the reader's choosing. */
export function WeightTrend({ allWeights, weanedOn, today, measures, range, onRange }: Props): ReactNode {
  const [choice, setChoice] = useState(ALL);
  const weights = countedWeights(allWeights);
  if (weights.length < 2) return null;
  const gain = dailyGain(weights, range);
  const starts: Record<string, Day | undefined> = {
    'Last two weights': weights.at(-2)?.date,
    'Since weaning': weanedOn,
    'Last 3 months': addMonths(today, -3),
    'Last 12 months': addMonths(today, -12),
    [PICKED]: range?.from ?? weights[0]?.date,
  };
  const choices = [ALL, ...Object.keys(starts).filter((label) => starts[label])];

  function choose(label: string): void {
    const from = starts[label];
    setChoice(label);
    onRange(from ? { from, to: today } : undefined);
  }

  return (
    <>
      <TrendChart
        label={`Weight in ${measures.weight.unit}`}
        points={countedWeights(weights, range).map(({ date, weightKg }) => ({
          day: date,
          value: measures.weight.toShown(weightKg),
        }))}
        format={(shown) => measures.weight.figure(measures.weight.toStored(shown))}
      />
      <View style={styles.line}>
        <Text
          variant="detail"
          tone="muted"
          style={[styles.gain, { flexBasis: MIN_GAIN_WIDTH * PixelRatio.getFontScale() }]}
        >
          {gain && <Strong tone="ink">{measures.gain.format(gain.kgPerDay)}</Strong>}
          {gain ? ` over ${counted(gain.days, 'day')}` : 'A gain needs two weights in this range.'}
        </Text>
        <MenuChip
          label="Gain range"
          selected={false}
          options={choices.map((label) => ({ value: label, label }))}
          value={choice}
          onChange={choose}
        />
      </View>
      {choice === PICKED && range && (
        <Inline>
          <DayPicker
            look="box"
            label="From"
            value={range.from}
            onChange={(from) => onRange({ from, to: from > range.to ? today : range.to })}
          />
          <DayPicker
            look="box"
            label="To"
            value={range.to}
            min={range.from}
            onChange={(to) => onRange({ ...range, to })}
          />
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  gain: { flexGrow: 1 },
});
