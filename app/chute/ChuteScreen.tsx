import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { FontScaleLimit, Notice, useFeedback } from '@/components';
import { LAYOUT } from '@/constants/theme';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanchStore } from '@/src/hooks/useRanch';
import { isUntouched, type Chute } from '@/src/ranch/chute/entry';
import type { Flow } from '@/src/ranch/chute/flow';
import { progressOf } from '@/src/ranch/chute/roster';
import { animalInChute } from '@/src/ranch/chute/visit';

import type { ScreenProps } from '../navigation/routes';
import { StackPage } from '../shared/StackPage';
import { SyncBadge } from '../shared/SyncBadge';
import { createChuteDesk, type ChuteDesk } from './chuteDesk';
import { ChuteButton, ChuteKeys } from './ChuteKeys';
import { ChuteLinks, ChuteProgress } from './ChuteProgress';
import { ChuteSheet, type SheetName } from './ChuteSheet';
import { EntryChips } from './EntryChips';
import { EntryToolbar } from './EntryToolbar';
import { AnimalHeading, Figures } from './InTheChute';
import { ReaderInput } from './ReaderInput';
import { RepeatBanner } from './RepeatBanner';
import { KeptForNext, nameOfEntry, StopPanel } from './StopPanel';
import { WhoIsNext } from './WhoIsNext';
import { WithWorking } from './WithWorking';

/** Below this height the keys leave room for only three short rows. */
const ROOMY_SCREEN = 760;
const LARGE_FONT_SCALE = 1.3;

export function ChuteScreen({ route }: ScreenProps<'Chute'>): ReactNode {
  return <WithWorking id={route.params.id}>{(chute) => <OpenChute {...chute} />}</WithWorking>;
}

function OpenChute({ ranch, working }: Chute): ReactNode {
  const store = useRanchStore();
  const devices = useDevices();
  const { height, fontScale } = useWindowDimensions();
  const compact = height < ROOMY_SCREEN || fontScale >= LARGE_FONT_SCALE;
  const [desk] = useState(() => createChuteDesk(store, devices.haptics, working.id));
  useEffect(() => void desk.recall(), [desk]);
  useEffect(() => devices.keepAwake(), [devices]);
  const { worked, total } = progressOf(ranch, working);
  return (
    <StackPage
      title={compact ? `${worked} of ${total}` : working.name}
      actions={<SyncBadge />}
      scroll={false}
      footerRule={false}
      footer={
        <>
          <ChuteKeys desk={desk} />
          <ChuteButton {...{ ranch, working, desk }} />
        </>
      }
    >
      {!compact && <ChuteProgress workingId={working.id} {...{ worked, total }} />}
      <FontScaleLimit>
        <Stage {...{ ranch, working, desk, compact }} />
      </FontScaleLimit>
    </StackPage>
  );
}

/** Back lets the animal go before it leaves the chute, and never leaves a save behind. */
function useBackReleases(chute: Chute, { send }: ChuteDesk, { entry, outbox }: Flow): void {
  const { ask } = useFeedback();
  usePreventRemove(!!entry || outbox.length > 0, async () => {
    if (!entry) return;
    const isAgreed =
      isUntouched(entry) ||
      (await ask({
        title: `Let ${nameOfEntry(chute, entry)} go without saving?`,
        message: 'What you entered for it will be lost.',
        confirm: 'Don’t save',
        cancel: 'Keep',
        danger: true,
      }));
    if (isAgreed) send({ type: 'release' });
  });
}

function Stage({ ranch, working, desk, compact }: Chute & { desk: ChuteDesk; compact: boolean }): ReactNode {
  const flow = useStore(desk.state, (state) => state.flow);
  const isShielded = useStore(desk.state, (state) => state.shielded === 'chips');
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState<SheetName>();
  useBackReleases({ ranch, working }, desk, flow);
  const { send } = desk;
  const { entry, query, newEid, misread } = flow;
  const animal = entry && animalInChute(ranch, working, entry);
  const inChute = entry && animal && { ranch, working, animal, entry, compact, send };
  const isStopped = !!flow.stop || !!flow.failure;
  return (
    <>
      <ReaderInput listening={isFocused && !sheet} onScan={(text) => send({ type: 'scan', text })} />
      <ScrollView key={entry?.animalId} keyboardShouldPersistTaps="always" style={styles.stage}>
        <View style={[styles.content, compact && styles.tight, isShielded && styles.shielded]}>
          {misread && (
            <Notice
              alert
              title="Scan again."
              message={`The reader sent ${misread.slice(0, 30)}, which is not an EID.`}
            />
          )}
          {isStopped && <StopPanel {...{ ranch, working, flow, send }} />}
          {!isStopped && inChute && (
            <>
              <AnimalHeading {...inChute} />
              <RepeatBanner {...inChute} />
              <Figures {...inChute} />
              <EntryChips {...inChute} />
              <EntryToolbar {...inChute} onOpen={setSheet} />
            </>
          )}
          {!isStopped && !entry && (
            <WhoIsNext
              {...{ ranch, working, query, newEid, compact, send }}
              onTouchAnimal={desk.setTouchedAnimal}
            >
              <ChuteLinks {...{ ranch, working }} />
            </WhoIsNext>
          )}
          <KeptForNext {...{ ranch, flow }} />
        </View>
      </ScrollView>
      {sheet && inChute && (
        <ChuteSheet
          name={sheet}
          {...inChute}
          onChange={(changes) => send({ type: 'edit', changes })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: -LAYOUT.gutter },
  content: { gap: LAYOUT.gap, paddingHorizontal: LAYOUT.gutter },
  tight: { gap: 6 },
  shielded: { pointerEvents: 'none' },
});
