import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { useSave } from '@/app/shared/useSave';
import { ActionButton, EmptyState, IconAction, Inline, Text } from '@/components';
import { LAYOUT, SPACE } from '@/constants/theme';
import { useRanch } from '@/src/hooks/useRanch';
import { deleteRecords, mayEdit, memberName } from '@/src/ranch/core';
import { photosOf } from '@/src/ranch/herd/photos';
import { fullName } from '@/src/ranch/herd/words';
import { dayOf, formatNearDay } from '@/src/records/days';
import { dotted } from '@/src/records/text';

import { PhotoImage } from './PhotoImage';
import { UploadNotice } from './UploadNotice';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactNode {
  const ranch = useRanch();
  const save = useSave();
  const { id } = route.params;
  const photo = ranch.get('photos', id);
  const animal = ranch.animal(photo?.animalId);
  if (!photo || !animal) {
    return (
      <StackPage>
        <EmptyState icon="image-off-outline" title="This photo was deleted" />
      </StackPage>
    );
  }
  const photos = photosOf(ranch, animal);
  const place = photos.indexOf(photo);
  const author = memberName(ranch, photo.createdBy);
  const turn = (step: number): void =>
    navigation.setParams({ id: photos.at((place + step) % photos.length)?.id });

  async function remove(): Promise<void> {
    if (await save((now) => deleteRecords(now, { kind: 'photos', ids: [id], what: 'Photo' })))
      navigation.goBack();
  }

  return (
    <StackPage
      title={fullName(animal)}
      scroll={false}
      actions={
        mayEdit(ranch, photo) && <IconAction icon="trash-can-outline" label="Delete photo" onPress={remove} />
      }
      footer={
        photos.length > 1 && (
          <Inline>
            <ActionButton look="outline" label="Previous" onPress={() => turn(-1)} />
            <ActionButton look="outline" label="Next" onPress={() => turn(1)} />
          </Inline>
        )
      }
    >
      <View style={styles.picture}>
        <PhotoImage
          photo={photo}
          fit="contain"
          otherwise={
            <EmptyState
              icon="image-outline"
              title="Not on this phone"
              message={
                photo.storageKey
                  ? 'It could not be fetched. Try again with signal.'
                  : `It is on the phone that ${author} took it with.`
              }
            />
          }
        />
      </View>
      <View style={styles.caption}>
        <Text variant="detail" tone="muted">
          {dotted(
            `${place + 1} of ${photos.length}`,
            formatNearDay(dayOf(photo.takenAt), ranch.today),
            `by ${author}`,
            photo.storageKey && 'Uploaded',
          )}
        </Text>
        <UploadNotice photos={[photo]} />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: -LAYOUT.gutter,
    paddingHorizontal: LAYOUT.gutter,
  },
  caption: { gap: SPACE.xs, paddingBottom: SPACE.md },
});
