import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, themedStyles, type IconName } from '@/components';
import { CORNER, SPACE } from '@/constants/theme';
import type { Machine } from '@/src/ranch/equipment/types';

const ICON_PATTERNS: [RegExp, IconName][] = [
  [/trailer|wagon/i, 'truck-trailer'],
  [/tractor/i, 'tractor'],
  [/truck|pickup|flatbed|\bute\b/i, 'car-pickup'],
  [/atv|utv|quad|wheeler|side.by.side/i, 'atv'],
  [/loader|skid|dozer/i, 'bulldozer'],
  [/backhoe|excavator/i, 'excavator'],
  [/\bhay\b|baler|swather|mower|rake/i, 'barley'],
  [/pump|\bwell\b/i, 'water-pump'],
  [/spray|pivot/i, 'sprinkler-variant'],
  [/generator|engine/i, 'engine-outline'],
];

function findIcon(text = ''): IconName | undefined {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}

/** An icon chosen from the machine's free-text type, or else from its name. */
export function MachineIcon({ machine, large }: { machine: Machine; large?: boolean }): ReactNode {
  const styles = useStyles();
  const name = findIcon(machine.type) ?? findIcon(machine.name) ?? 'cog-outline';
  return (
    <View style={large ? styles.large : styles.small}>
      <Icon name={name} size={large ? 40 : 28} tone={large ? 'inverse' : 'ink'} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  small: { padding: 10, borderRadius: CORNER.box, backgroundColor: palette.tile },
  large: { padding: SPACE.lg, borderRadius: CORNER.tile, backgroundColor: palette.ink },
}));
