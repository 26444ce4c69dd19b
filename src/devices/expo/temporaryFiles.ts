import { Directory, File, Paths } from 'expo-file-system';

export const OUTGOING_DIRECTORY = 'outgoing';
/** The cache directories to which Expo's modules copy what the user picks. */
const PICKER_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
/** The receiving app can read a shared file after the sheet closes, and it may be the only copy left. */
const OUTGOING_RETENTION_MS = 60 * 60 * 1000;

function listCachedFiles(directoryName: string): File[] {
  const directory = new Directory(Paths.cache, directoryName);
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export async function clearTemporaryFiles(): Promise<void> {
  const expiredFiles = listCachedFiles(OUTGOING_DIRECTORY).filter(
    (file) => Date.now() - (file.lastModified ?? 0) > OUTGOING_RETENTION_MS,
  );
  for (const file of [...PICKER_DIRECTORIES.flatMap(listCachedFiles), ...expiredFiles]) file.delete();
}
