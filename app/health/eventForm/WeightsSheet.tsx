import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, EarTag, NumberBox, RecyclingList, SearchBox, Sheet } from '@/components';
import { SPACE } from '@/constants/theme';
import { doseFor, doseWorking } from '@/src/ranch/health/doses';
import { typedWeightOf } from '@/src/ranch/health/logEvent';
import type { Animal } from '@/src/ranch/herd/animal';
import { searchAnimals } from '@/src/ranch/herd/search';
import { weightProblem } from '@/src/ranch/herd/weights';
import { callName } from '@/src/ranch/herd/words';

import { usePreview } from './usePreview';
import type { FieldGroupProps } from './values';

interface Props extends FieldGroupProps {
  title: string;
  onClose(): void;
}

/** A weight for each animal, with the dose that it gives. However it is closed, it keeps them. */
export function WeightsSheet({ form, ranch, title, onClose }: Props): ReactNode {
  const { animals, input } = usePreview({ form, ranch });
  const [weights, setWeights] = useState(() => form.state.values.weights);
  const [query, setQuery] = useState('');
  const { weight } = ranch.measures;

  function close(): void {
    form.setFieldValue('weights', weights);
    onClose();
  }

  function line(animal: Animal): ReactElement {
    const typed = weights[animal.id] ?? '';
    const ownKg = weight.parse(typed);
    const weightKg = typedWeightOf(ranch, animal, { ...input, weightsKg: { [animal.id]: ownKg } });
    return (
      <View style={styles.line}>
        <EarTag tag={animal.tag} />
        <View style={styles.box}>
          {/* The key keeps a recycled line from carrying the cursor to another animal. */}
          <NumberBox
            key={animal.id}
            label={`Weight of ${callName(animal)}`}
            unit={weight.unit}
            value={typed}
            hint={doseWorking(ranch, doseFor(ranch, animal, input, input.date, weightKg), input.doseUnit)}
            error={ownKg === undefined ? undefined : weightProblem(ranch, ownKg)}
            onChange={(text) => setWeights((others) => ({ ...others, [animal.id]: text }))}
          />
        </View>
      </View>
    );
  }

  return (
    <Sheet visible tall title={title} onClose={close} footer={<ActionButton label="Done" onPress={close} />}>
      <SearchBox label="Tag, name or ID" value={query} onChange={setQuery} />
      <RecyclingList
        data={searchAnimals(animals, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => line(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, paddingVertical: SPACE.xs },
  box: { flex: 1 },
});
