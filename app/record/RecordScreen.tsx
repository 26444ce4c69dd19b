import type { ReactNode } from 'react';

import { FeatureButton, MenuTile, Page, Section, MenuGrid } from '@/components';
import { useRanch } from '@/src/hooks/useRanch';
import type { EventType } from '@/src/records/schemas/health';

import type { ScreenProps } from '../navigation/routes';

/** Each tile takes the menu's place, so that a save returns to where the "+" was pressed. */
export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const isOwner = useRanch().role === 'owner';
  const { replace, goBack } = navigation;
  const event = (type: EventType) => (): void => replace('EventForm', { type });
  return (
    <Page large title="Record" hasInputs={false} onClose={goBack}>
      <FeatureButton
        icon="gate"
        label="Work the chute"
        detail="Set up once, then tag, weight, next"
        onPress={() => replace('ChuteSetup', {})}
      />
      <Section title="Health">
        <MenuGrid>
          <MenuTile icon="needle" label="Vaccination" onPress={event('vaccination')} />
          <MenuTile icon="medical-bag" label="Treatment" onPress={event('treatment')} />
          <MenuTile icon="stethoscope" label="Preg check" onPress={event('pregCheck')} />
        </MenuGrid>
      </Section>
      <Section title="Husbandry">
        <MenuGrid>
          <MenuTile icon="cow" label="Birth" onPress={() => replace('CalvingForm', {})} />
          <MenuTile icon="scale" label="Weight" onPress={() => replace('WeightForm', {})} />
          <MenuTile icon="call-split" label="Weaning" onPress={event('weaning')} />
          <MenuTile icon="fire" label="Branding" onPress={event('branding')} />
          <MenuTile icon="content-cut" label="Castration" onPress={event('castration')} />
          <MenuTile icon="gender-male-female" label="Breeding" onPress={event('breeding')} />
          <MenuTile
            icon="close-octagon-outline"
            label="Death"
            onPress={() => replace('StatusForm', { status: 'dead' })}
          />
          <MenuTile icon="tag-outline" label="Retag" onPress={() => replace('RetagForm', {})} />
          <MenuTile icon="note-outline" label="Other" onPress={event('other')} />
        </MenuGrid>
      </Section>
      <Section title="Ranch">
        <MenuGrid>
          <MenuTile icon="weather-pouring" label="Rain" onPress={() => replace('RainForm', {})} />
          <MenuTile icon="swap-horizontal" label="Move group" onPress={() => replace('RotationForm', {})} />
          <MenuTile icon="wrench-outline" label="Service" onPress={() => replace('MaintenanceForm', {})} />
          {isOwner && (
            <MenuTile icon="cash-plus" label="Sale" onPress={() => replace('TradeForm', { kind: 'sale' })} />
          )}
          {isOwner && (
            <MenuTile
              icon="cash-minus"
              label="Purchase"
              onPress={() => replace('TradeForm', { kind: 'purchase' })}
            />
          )}
          {isOwner && (
            <MenuTile
              icon="receipt-text-outline"
              label="Expense"
              onPress={() => replace('ExpenseForm', {})}
            />
          )}
        </MenuGrid>
      </Section>
    </Page>
  );
}
