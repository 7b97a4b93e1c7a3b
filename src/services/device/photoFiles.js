import { Directory, File, Paths } from 'expo-file-system';

/**
 * Photos in one account's outbox and drafts, outside the cache that the system may empty. Callers
 * keep file names only, because iOS moves the document directory when it updates the app.
 */
export function openPhotoFiles(userId) {
  const directory = new Directory(Paths.document, 'outbox-photos', userId);
  const getFile = (fileName) => new File(directory, fileName);

  return {
    getUri: (fileName) => getFile(fileName).uri,
    exists: (fileName) => getFile(fileName).exists,

    async add(fileName, sourceUri) {
      try {
        directory.create({ intermediates: true, idempotent: true });
        await new File(sourceUri).copy(getFile(fileName));
      } catch (cause) {
        throw new Error('That photo couldn’t be saved. Choose it again.', { cause });
      }
    },

    /** Returns the value that React Native's FormData takes for a file. */
    async getUploadPart(fileName) {
      const file = getFile(fileName);
      // Uploading a missing file fails like a network error, which would be retried forever.
      if (!file.exists) {
        throw new Error('That photo is no longer on this phone. Choose it again.');
      }
      return { uri: file.uri, name: fileName, type: 'image/jpeg' };
    },

    async remove(fileName) {
      getFile(fileName).delete();
    },

    async removeAll() {
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
