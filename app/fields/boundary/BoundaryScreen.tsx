import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/shared/StackPage';
import { useLeaveGuard } from '@/app/shared/useLeaveGuard';
import { useSave } from '@/app/shared/useSave';
import { ActionButton, IconAction, Text } from '@/components';
import { SPACE, TYPE } from '@/constants/theme';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanch } from '@/src/hooks/useRanch';
import { NONE } from '@/src/ranch/core';
import { saveField } from '@/src/ranch/fields/fields';
import { calculateAreaHa, isSketch, type Polygon } from '@/src/ranch/fields/geometry';
import { POLYGON_ERROR_MESSAGES, validatePolygon } from '@/src/ranch/fields/polygonValidation';
import { counted, dotted } from '@/src/records/text';

import { selectMappedFields } from '../map/fieldScene';
import { BoundaryMap } from './BoundaryMap';
import type { Drawing } from './drawing';
import { FieldNameSheet } from './FieldNameSheet';
import { useBoundaryEditor } from './useBoundaryEditor';

/** This page does not scroll, so unbounded text would leave no height for the map. */
const MAX_HINT_FONT_SCALE = 1.4;

function getHint({ points, selectedIndex }: Drawing, isAwaitingFocus: boolean): string {
  if (isAwaitingFocus) return 'Finding where you are…';
  if (selectedIndex !== undefined) return 'Tap where this point belongs, or remove it.';
  if (isSketch(points))
    return 'With no location, this is a sketch. Go by the scale bar to get the size right.';
  if (points.length < 3) return 'Tap each corner in order, or ride the fence and drop a point at each one.';
  return 'Tap a point to move it, or a line to add one.';
}

export function BoundaryScreen({ route, navigation }: ScreenProps<'FieldBoundary'>): ReactNode {
  const { id } = route.params;
  const ranch = useRanch();
  const save = useSave();
  const { haptics } = useDevices();
  const { units } = ranch.settings;
  const field = ranch.get('fields', id);
  const neighborFields = selectMappedFields(ranch.all('fields')).filter((neighbor) => neighbor.id !== id);
  const neighbors = neighborFields.map(({ polygon }) => polygon);
  const editor = useBoundaryEditor(field?.polygon ?? NONE, neighbors, units);
  const { drawing, applyAction } = editor;
  const { points } = drawing;
  const hasChanges = drawing.undoStack.length > 0;
  const releaseLeaveGuard = useLeaveGuard(hasChanges);
  const isSavedRef = useRef(false);
  const [submittedPoints, setSubmittedPoints] = useState<Polygon>();
  const [isNaming, setNaming] = useState(false);
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();

  const error = validatePolygon(points);
  // Every drawing starts with too few points, so that error is shown only after a submit.
  const visibleError = error !== 'tooFewPoints' || submittedPoints === points ? error : undefined;
  const formattedArea = ranch.measures.area.format(error ? undefined : calculateAreaHa(points));

  async function saveBoundary(): Promise<void> {
    if (isSavedRef.current) return;
    const input = field ? { id, polygon: points } : { name, polygon: points };
    const result = await save((current) => saveField(current, input), {
      onProblems: ({ name: nameProblem, ...otherProblems }) => {
        setNameError(nameProblem);
        return Object.values(otherProblems);
      },
    });
    if (!result) return;
    isSavedRef.current = true;
    setNaming(false);
    releaseLeaveGuard();
    navigation.goBack();
  }

  function handleSubmit(): void {
    setSubmittedPoints(points);
    if (error) haptics.warn();
    else if (field) void saveBoundary();
    else setNaming(true);
  }

  return (
    <StackPage
      hasInputs={false}
      title={field?.name ?? 'Draw a field'}
      scroll={false}
      footerRule={false}
      actions={
        <IconAction
          icon="eraser"
          label="Clear all points"
          disabled={points.length === 0}
          onPress={() => applyAction({ type: 'clear' })}
        />
      }
      footer={
        <>
          {drawing.selectedIndex === undefined ? (
            <ButtonPair>
              <ActionButton
                look="outline"
                icon="undo"
                label="Undo"
                disabled={!hasChanges}
                onPress={() => applyAction({ type: 'undo' })}
              />
              <ActionButton
                look="outline"
                icon="map-marker-plus-outline"
                label="Point here"
                busy={editor.isLocating}
                onPress={editor.placePointAtPosition}
              />
            </ButtonPair>
          ) : (
            <ButtonPair>
              <ActionButton
                look="outline"
                label="Leave it"
                onPress={() => applyAction({ type: 'deselect' })}
              />
              <ActionButton
                look="outline"
                label="Remove point"
                onPress={() => applyAction({ type: 'removeSelected' })}
              />
            </ButtonPair>
          )}
          <ActionButton label={field ? 'Save boundary' : 'Save field'} onPress={handleSubmit} />
        </>
      }
    >
      <BoundaryMap
        drawing={drawing}
        isInvalid={visibleError !== undefined}
        neighborFields={neighborFields}
        focus={editor.focus}
        units={units}
        onAction={applyAction}
      />
      <View aria-live="polite">
        <Text variant="heading">{dotted(!error && formattedArea, counted(points.length, 'point'))}</Text>
        <Text
          variant="detail"
          tone={visibleError ? 'alert' : 'muted'}
          maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
          style={styles.hint}
        >
          {visibleError ? POLYGON_ERROR_MESSAGES[visibleError] : getHint(drawing, editor.isAwaitingFocus)}
        </Text>
      </View>
      <FieldNameSheet
        visible={isNaming}
        name={name}
        error={nameError}
        formattedArea={formattedArea}
        onChange={(text) => {
          setName(text);
          setNameError(undefined);
        }}
        onSubmit={saveBoundary}
        onClose={() => setNaming(false)}
      />
    </StackPage>
  );
}

/** Unlike `Inline`, never wraps, which preserves the map's height at large font scales. */
function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.buttonPair}>
      <View style={styles.firstButton}>{first}</View>
      <View style={styles.secondButton}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves two lines, so that a change of hint does not resize the map between taps.
  hint: { minHeight: 2 * TYPE.detail.lineHeight },
  buttonPair: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  firstButton: { flexGrow: 1 },
  secondButton: { flexGrow: 1, flexShrink: 1 },
});
