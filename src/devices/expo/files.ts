import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../photos';
import type { SpareFiles } from '../storage';

export function ensureFolder(parent: Directory, name: string): Directory {
  const folder = new Directory(parent, name);
  folder.create({ idempotent: true });
  return folder;
}

/** Names can come from synced records, so they are encoded: none can point outside the folder. */
function documentFile(folder: string, name: string): File {
  return new File(ensureFolder(Paths.document, folder), encodeURIComponent(name).replace(/^\./, '%2E'));
}

function existingFile(folder: string, name: string): File | undefined {
  const file = documentFile(folder, name);
  return file.exists ? file : undefined;
}

export function spareFilesIn(folder: string): SpareFiles {
  return {
    write: async (name, text) => documentFile(folder, name).write(text),
    read: async (name) => documentFile(folder, name).text(),
    list: async () =>
      ensureFolder(Paths.document, folder)
        .list()
        .map((file) => decodeURIComponent(file.name)),
    remove: async (name) => existingFile(folder, name)?.delete(),
  };
}

export function photoFilesIn(folder: string): PhotoFiles {
  return {
    keep: async (name, pickedUri) =>
      new File(pickedUri).copy(documentFile(folder, name), { overwrite: true }),
    uri: async (name) => existingFile(folder, name)?.uri,
    bytes: async (name) => existingFile(folder, name)?.bytes(),
    remove: async (name) => existingFile(folder, name)?.delete(),
  };
}
