import { Directory, File, Paths } from 'expo-file-system';

const SHARED_DIRECTORY_NAME = 'Shared';
// The other three are where Expo's modules write their output.
const DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator', 'Print'];

/** Returns an empty path. The file outlives the share sheet, since its receiver reads it later. */
export function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  // A name can include a sitter's name, and so any character.
  const file = new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, '-'));
  if (file.exists) {
    file.delete();
  }
  return file;
}

export async function removeTemporaryFiles() {
  DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .forEach((directory) => directory.delete());
}
