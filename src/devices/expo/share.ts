import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share as TextSheet } from 'react-native';
import { PAGE_MARGIN, type ChunkedContent, type Share } from '../share';
import { ensureFolder } from './files';
import { OUTGOING_DIRECTORY } from './temporaryFiles';

const IOS_MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** Outlives the share sheet. `clearTemporaryFiles` deletes it. */
function outgoingFile(name: string): File {
  return new File(ensureFolder(Paths.cache, OUTGOING_DIRECTORY), name.replace(/[\\/:*?"<>|[\]^]/g, '-'));
}

async function writeChunks(file: File, produceChunks: ChunkedContent): Promise<void> {
  file.create({ overwrite: true });
  try {
    await produceChunks((chunk) => file.write(chunk, { append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
}

export const share: Share = {
  async text(message) {
    await TextSheet.share({ message });
  },
  async file({ name, mimeType, content }) {
    const file = outgoingFile(name);
    if (typeof content === 'string') file.write(content);
    else await writeChunks(file, content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async pdf({ name, html, page }) {
    const printed = await printToFileAsync({ html, ...page, margins: IOS_MARGINS });
    const file = outgoingFile(name);
    await new File(printed.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
  },
};
