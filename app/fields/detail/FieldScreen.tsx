import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import {
  ActionButton,
  ChipButton,
  EmptyState,
  FigureStrip,
  FigureTile,
  IconAction,
  Inline,
  ListLine,
  Section,
  Text,
} from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import { mayEdit } from '@/src/ranch/core';
import { getFieldCenter } from '@/src/ranch/fields/fields';
import { isSketch } from '@/src/ranch/fields/geometry';
import { getGrazingStatus } from '@/src/ranch/fields/grazing';
import { formatOpenStay } from '@/src/ranch/fields/labels';
import { groupName } from '@/src/ranch/herd/groups';

import { GrazingMap } from '../map/GrazingMap';
import { ActivityHistory } from './ActivityHistory';
import { RotationHistory } from './RotationHistory';

const MAP_HEIGHT = 190;

export function FieldScreen({ route, navigation }: ScreenProps<'Field'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const field = ranch.get('fields', id);
  if (!field) {
    return (
      <StackPage>
        <EmptyState
          icon="map-outline"
          title="This field was deleted"
          actions={[{ label: 'Go back', onPress: navigation.goBack }]}
        />
      </StackPage>
    );
  }

  const { area, number } = ranch.measures;
  const { openStays, headCount, restDays } = getGrazingStatus(ranch, id);
  const isEditable = mayEdit(ranch, field);
  const editBoundary = (): void => navigation.navigate('FieldBoundary', { id });
  return (
    <StackPage
      hasInputs={false}
      title={field.name}
      actions={
        isEditable && (
          <>
            {field.polygon && (
              <IconAction icon="vector-polygon" label="Edit boundary" onPress={editBoundary} />
            )}
            <IconAction
              icon="pencil-outline"
              label="Edit field"
              onPress={() => navigation.navigate('FieldForm', { id })}
            />
          </>
        )
      }
      footer={
        <Inline>
          <ActionButton
            label="Move group in"
            onPress={() => navigation.navigate('RotationForm', { fieldId: id })}
          />
          <ActionButton
            look="outline"
            label="Log field work"
            onPress={() => navigation.navigate('FieldActivityForm', { fieldId: id })}
          />
        </Inline>
      }
    >
      <GrazingMap
        ranch={ranch}
        focusField={field}
        previewHeight={MAP_HEIGHT}
        onPress={() => navigation.navigate('FieldMap', { fieldId: id })}
      />
      {field.polygon && isSketch(field.polygon) && (
        <Text variant="detail" tone="muted">
          Sketched with no location. To put it on the map, clear its boundary and draw it again with location
          on.
        </Text>
      )}
      <FigureStrip>
        <FigureTile label="Area" value={area.figure(field.areaHa)} unit={area.unit} />
        {openStays.length > 0 ? (
          <FigureTile
            label="Grazing"
            value={number.figure(headCount)}
            unit="head"
            detail={headCount > 0 ? `${area.format(field.areaHa / headCount)} a head` : undefined}
          />
        ) : (
          <FigureTile
            label="Rested"
            value={number.figure(restDays)}
            unit={restDays === undefined ? undefined : restDays === 1 ? 'day' : 'days'}
          />
        )}
      </FigureStrip>
      {!field.polygon && isEditable && (
        <ActionButton look="outline" icon="vector-polygon" label="Draw its boundary" onPress={editBoundary} />
      )}
      {field.notes ? <Text>{field.notes}</Text> : null}
      {openStays.length > 0 && (
        <Section title="Grazing now">
          {openStays.map((stay) => {
            const name = groupName(ranch, stay.groupId) ?? '';
            return (
              <ListLine
                key={stay.moveIn.id}
                title={name}
                detail={formatOpenStay(ranch, stay)}
                action={
                  <ChipButton
                    label="Move out"
                    spoken={`Move out ${name}`}
                    onPress={() => navigation.navigate('RotationForm', { moveInId: stay.moveIn.id })}
                  />
                }
              />
            );
          })}
        </Section>
      )}
      <RotationHistory ranch={ranch} fieldId={id} />
      <ActivityHistory ranch={ranch} fieldId={id} />
      {getFieldCenter(field) && (
        <ListLine
          chevron
          icon="weather-pouring"
          title="Weather history"
          onPress={() => navigation.navigate('WeatherHistory', { fieldId: id })}
        />
      )}
    </StackPage>
  );
}
