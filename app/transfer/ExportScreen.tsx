import { useState, type ReactNode } from 'react';

import { ActionButton, ListLine, Notice, ResultsBox, Section } from '@/components';
import type { ChunkedContent } from '@/src/devices';
import { useDevices } from '@/src/hooks/useDevices';
import { useRanch } from '@/src/hooks/useRanch';
import { useSync } from '@/src/hooks/useSync';
import type { ProgressCallback } from '@/src/ranch/core/slices';
import { exportRanch, ZIP_TYPE } from '@/src/ranch/export/exportRanch';
import { KINDS, type Kind } from '@/src/records/kinds';
import { sum } from '@/src/records/numbers';
import { counted } from '@/src/records/text';

import { StackPage } from '../shared/StackPage';
import { translateShareError } from './shareError';
import { TaskStatus } from './TaskStatus';
import { useTaskRunner } from './useTaskRunner';

const ITEMIZED_KINDS: readonly Kind[] = ['animals', 'weights', 'events', 'photos'];
/** In code points. Keeps the file name under 255 bytes in any script. */
const MAX_RANCH_NAME_LENGTH = 50;

export function ExportScreen(): ReactNode {
  const ranch = useRanch();
  const isCaughtUp = useSync((status) => status.isCaughtUp);
  const { share, photoFiles } = useDevices();
  const runner = useTaskRunner();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  async function shareExport(onProgress: ProgressCallback): Promise<void> {
    const content: ChunkedContent = async (appendChunk) => {
      const result = await exportRanch(ranch, { readPhoto: photoFiles.bytes, appendChunk }, onProgress);
      setMissingPhotoCount(result.missingPhotoCount);
    };
    const ranchName = [...ranch.settings.name].slice(0, MAX_RANCH_NAME_LENGTH).join('');
    const name = `Headgate export, ${ranchName}, ${ranch.today}.zip`;
    await share.file({ name, mimeType: ZIP_TYPE, content }).catch(translateShareError);
  }

  const formatCount = ranch.measures.number.figure;
  const otherKinds = KINDS.filter((kind) => !ITEMIZED_KINDS.includes(kind));
  const footer = (
    <>
      <TaskStatus runner={runner} />
      <ActionButton
        icon="share-variant-outline"
        label="Export and share"
        disabled={!!runner.runningTask}
        onPress={() => runner.runTask('Exporting', shareExport)}
      />
    </>
  );
  return (
    <StackPage hasInputs={false} title="Export everything" footer={footer}>
      {!isCaughtUp && (
        <Notice
          icon="cloud-off-outline"
          title="Not synced."
          message="Entries that this phone has not received yet will be missing."
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          title={`${counted(missingPhotoCount, 'photo')} left out.`}
          message="Only the photos on this phone can be exported. photos.csv lists the others."
        />
      )}
      <ResultsBox
        lines={[
          { label: 'Animals, past and present', value: formatCount(ranch.animals().length) },
          { label: 'Weights', value: formatCount(ranch.all('weights').length) },
          { label: 'Events', value: formatCount(ranch.all('events').length) },
          { label: 'Photos', value: formatCount(ranch.all('photos').length) },
          {
            label: 'Other records',
            value: formatCount(sum(otherKinds.map((kind) => ranch.all(kind).length))),
          },
        ]}
      />
      <Section title="In one zip file">
        <ListLine
          icon="file-table-outline"
          title="A spreadsheet for each kind of record"
          detail="Herd, health, money, fields, equipment and rain, as CSV in your own units."
        />
        <ListLine
          icon="image-outline"
          title="The photos on this phone"
          detail="Each is named for its animal."
        />
        <ListLine
          icon="tray-arrow-down"
          title="Ready to import"
          detail="Its animals and weights can be brought into another ranch."
        />
      </Section>
    </StackPage>
  );
}
