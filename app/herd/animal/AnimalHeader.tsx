import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useNavigator } from '@/app/navigation/routes';
import { EarTag, Text, TextLink } from '@/components';
import { LAYOUT, SPACE } from '@/constants/theme';
import { getCurrentField } from '@/src/ranch/fields/stays';
import { groupName } from '@/src/ranch/herd/groups';
import { formatExternalId } from '@/src/ranch/herd/identity';
import { ageOrYear, classWord, fullName } from '@/src/ranch/herd/words';
import { dotted } from '@/src/records/text';

import type { SectionProps } from './section';

const NO_BREAK_SPACE = '\u00A0';
/** The text wraps below a tag that leaves it less than this width, at the default text size. */
const MIN_TEXT_WIDTH = 170;

export function AnimalHeader({ ranch, animal }: SectionProps): ReactNode {
  const navigator = useNavigator();
  const { name, record, groupId, externalId } = animal;
  const isActive = animal.status === 'active';
  const kind = record.breed ? `${record.breed} ${classWord(animal).toLowerCase()}` : classWord(animal);
  const classLine = dotted(kind, ageOrYear(animal, ranch.today)?.replaceAll(' ', NO_BREAK_SPACE));
  const locationLine = isActive && dotted(groupName(ranch, groupId), getCurrentField(ranch, groupId)?.name);
  const idLine = externalId && `ID ${formatExternalId(externalId)}`;
  const dam = ranch.animal(record.damId);
  return (
    <View style={styles.header}>
      <EarTag tag={animal.tag} size="large" filled={isActive} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
        <Text role="heading" aria-level={1} variant="heading">
          {name ?? classLine}
        </Text>
        {[name && classLine, locationLine, idLine].filter(Boolean).map((line, index) => (
          <Text key={index} variant="detail" tone="muted">
            {line}
          </Text>
        ))}
        {dam && (
          <View style={styles.dam}>
            <Text variant="detail" tone="muted">
              Dam
            </Text>
            <TextLink label={fullName(dam)} onPress={() => navigator.push('Animal', { id: dam.id })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: LAYOUT.inset },
  text: { flexGrow: 1, flexShrink: 1 },
  // The link keeps its full touch area, and takes up one line.
  dam: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    marginVertical: -SPACE.md,
  },
});
