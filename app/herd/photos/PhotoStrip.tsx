import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNavigator } from '@/app/navigation/routes';
import { ActionSheet, Icon, Text, themedStyles, Touchable } from '@/components';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { photosOf } from '@/src/ranch/herd/photos';
import { dayOf, formatDay } from '@/src/records/days';

import type { SectionProps } from '../animal/section';
import { PhotoImage } from './PhotoImage';
import { UploadNotice } from './UploadNotice';
import { useAddPhoto } from './useAddPhoto';

const THUMB = { width: 84, height: 64 };

export function PhotoStrip({ ranch, animal }: SectionProps): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const addPhoto = useAddPhoto(ranch, animal);
  const [isAdding, setAdding] = useState(false);
  const photos = photosOf(ranch, animal);
  return (
    <>
      <View style={styles.strip}>
        <Touchable label="Add photo" style={styles.add} onPress={() => setAdding(true)}>
          <Icon name="camera-plus-outline" />
          {photos.length === 0 && <Text variant="label">Add photo</Text>}
        </Touchable>
        {photos.length > 0 && (
          <View style={styles.photos}>
            <FlashList
              horizontal
              data={photos}
              keyExtractor={({ id }) => id}
              showsHorizontalScrollIndicator={false}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => (
                <Touchable
                  label={`Photo of ${formatDay(dayOf(item.takenAt), ranch.today)}`}
                  style={styles.thumb}
                  onPress={() => navigator.navigate('Photo', { id: item.id })}
                >
                  <PhotoImage
                    photo={item}
                    fit="cover"
                    otherwise={<Icon name="image-outline" tone="muted" />}
                  />
                </Touchable>
              )}
            />
          </View>
        )}
      </View>
      <UploadNotice photos={photos} />
      <ActionSheet
        visible={isAdding}
        title="Add photo"
        onClose={() => setAdding(false)}
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => void addPhoto('take') },
          { label: 'Choose from the gallery', icon: 'image-outline', onPress: () => void addPhoto('choose') },
        ]}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', gap: SPACE.sm },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.xl,
    borderRadius: CORNER.box,
    borderWidth: 1,
    borderColor: palette.border,
  },
  photos: { flex: 1, height: THUMB.height },
  thumb: {
    ...THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginRight: SPACE.sm,
    borderRadius: CORNER.box,
    backgroundColor: palette.tile,
  },
}));
