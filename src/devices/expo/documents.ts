import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Documents } from '../documents';

export const documents: Documents = {
  async pick() {
    // No type filter: mail and drive apps give a CSV half a dozen types, and a filter greys out the rest.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, bytes: () => file.bytes() };
  },
};
