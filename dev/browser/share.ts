import type { Share, SharedFile } from '@/src/devices';

function blobUrl(content: SharedFile['content'], type: string): string {
  return URL.createObjectURL(new Blob([typeof content === 'string' ? content : content.slice()], { type }));
}

async function download({ name, mimeType, content }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: blobUrl(content, mimeType), download: name }).click();
}

/** What a phone would share is downloaded, and a PDF's pages open in a tab, ready to print. */
export const share: Share = {
  text: (content) => download({ name: 'message.txt', mimeType: 'text/plain', content }),
  file: download,
  async pdf({ html }) {
    const view = window.open(blobUrl(html, 'text/html;charset=utf-8'));
    if (!view) throw new Error('The browser blocked the print view.');
  },
};
