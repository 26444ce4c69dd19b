import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, Text } from '@/components';
import { SPACE } from '@/constants/theme';
import type { Ranch } from '@/src/ranch/core';
import { eidHolder, readEid, ruinedIdProblem, tagHolder } from '@/src/ranch/herd/identity';
import { fullName } from '@/src/ranch/herd/words';

import { useNavigator } from '@/app/navigation/routes';

/** What a search that found nothing shows: short enough to stay above the keyboard, and an offer to add it. */
export function NoMatch(props: { ranch: Ranch; query: string; beforeAdding?(): void }): ReactNode {
  const { ranch, beforeAdding } = props;
  const navigator = useNavigator();
  const text = props.query.trim();
  const externalId = readEid(text);
  const holder = tagHolder(ranch, text) ?? eidHolder(ranch, text);
  const emptyListMessage =
    ranch.animals().length === 0
      ? 'No animals yet. Type a tag to add the first.'
      : 'No animals pass these filters. Try others, or type a tag.';
  const obstacle = !text
    ? emptyListMessage
    : holder
      ? `${fullName(holder)} is in the herd, but not in this list.`
      : ruinedIdProblem(text);

  function add(): void {
    beforeAdding?.();
    navigator.push('AnimalForm', externalId ? { externalId } : { tag: text });
  }

  return (
    <View style={styles.box}>
      <Text tone="muted" align="center">
        {obstacle ?? `No animal here matches “${text}”.`}
      </Text>
      {!obstacle && (
        <ActionButton
          look="outline"
          icon="plus"
          label={externalId ? 'Add with this EID' : `Add ${text}`}
          onPress={add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: SPACE.md, paddingVertical: SPACE.md } });
