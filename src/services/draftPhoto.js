import { ignoreError } from '../utils/ignoreError';

/** The file of a new record's photo, until Save. A `storedFileName` without a file is ignored. */
export function openDraftPhoto({ photoFiles, createId }, storedFileName) {
  let fileName = storedFileName && photoFiles.exists(storedFileName) ? storedFileName : undefined;

  function setFileName(nextFileName) {
    if (fileName) {
      photoFiles.remove(fileName).catch(ignoreError);
    }
    fileName = nextFileName;
  }

  return {
    getFileName: () => fileName,
    getUri: () => fileName && photoFiles.getUri(fileName),
    remove: () => setFileName(undefined),

    /** Copies `sourceUri`, because the picker's file is in a cache that the system may empty. */
    async replace(sourceUri) {
      const nextFileName = `${createId()}.jpg`;
      await photoFiles.add(nextFileName, sourceUri);
      setFileName(nextFileName);
    },
  };
}
