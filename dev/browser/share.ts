import type { Share, SharedFile } from '@/src/devices';

function createBlobUrl(parts: BlobPart[], type: string): string {
  return URL.createObjectURL(new Blob(parts, { type }));
}

async function download({ name, mimeType, content }: SharedFile): Promise<void> {
  const parts: BlobPart[] = [];
  if (typeof content === 'string') parts.push(content);
  else await content((chunk) => parts.push(chunk.slice()));
  Object.assign(document.createElement('a'), {
    href: createBlobUrl(parts, mimeType),
    download: name,
  }).click();
}

/** What a phone would share is downloaded, and a PDF's pages open in a tab, ready to print. */
export const share: Share = {
  text: (content) => download({ name: 'message.txt', mimeType: 'text/plain', content }),
  file: download,
  async pdf({ html }) {
    const url = createBlobUrl([html], 'text/html;charset=utf-8');
    // A phone prints outside the app's thread. With an opener, the tab would be laid out on this one.
    window.open(url, '_blank', 'noopener');
  },
};
