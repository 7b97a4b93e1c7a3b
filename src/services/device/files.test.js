import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { openPhotoFiles } from './photoFiles';
import { printHtml, sharePdf } from './printing';
import { shareFile } from './sharing';
import { removeTemporaryFiles } from './temporaryFiles';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// jest-expo replaces the file system with one in memory.
function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

describe('a queued photo', () => {
  const photoFiles = openPhotoFiles('ana');

  beforeEach(async () => {
    await photoFiles.removeAll();
    const pickedFile = createCacheFile('picked.jpg', 'pixels');
    await photoFiles.add('1.jpg', pickedFile.uri);
    pickedFile.delete();
  });

  test('outlives the picked file', async () => {
    const { uri } = await photoFiles.getUploadPart('1.jpg');

    expect(await new File(uri).text()).toBe('pixels');
  });

  test('is removed with its account’s files', async () => {
    await photoFiles.removeAll();

    await expect(photoFiles.getUploadPart('1.jpg')).rejects.toThrow('no longer on this phone');
  });

  test('is not removed with another account’s files', async () => {
    await openPhotoFiles('ben').removeAll();

    expect(new File(photoFiles.getUri('1.jpg')).exists).toBe(true);
  });
});

describe('a shared file', () => {
  const shareCsv = (fileName, content) => shareFile({ fileName, mimeType: 'text/csv', content });

  test('replaces an earlier one of the same name', async () => {
    await shareCsv('hours.csv', 'older');
    await shareCsv('hours.csv', 'newer');

    expect(await getSharedFile().text()).toBe('newer');
  });

  test('has no path separator in its name', async () => {
    await shareCsv('Maya/Jo.csv', 'rows');

    expect(getSharedFile().name).toBe('Maya-Jo.csv');
  });

  test('is removed with the temporary files', async () => {
    await shareCsv('hours.csv', 'rows');
    await removeTemporaryFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

test.each([
  ['letter', 612, 792],
  ['a4', 595, 842],
])('a PDF on %s paper is %i by %i points', async (paperSize, width, height) => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('printed.pdf', paperSize).uri });
  await sharePdf({ fileName: 'guide.pdf', html: '<p>', paperSize });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width, height }));
  expect(await getSharedFile().text()).toBe(paperSize);
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printHtml({ html: '<p>', paperSize: 'a4' })).resolves.toBeUndefined();
});
