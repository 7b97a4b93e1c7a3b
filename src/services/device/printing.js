import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareSharedFile } from './temporaryFiles';

// In points, 72 to the inch.
const PAPER_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};
// 12 mm, for iOS only. Android takes the same margins from the document's @page rule.
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

function getPrintOptions({ html, paperSize }) {
  return { html, ...PAPER_SIZES[paperSize], margins: MARGINS };
}

export async function sharePdf({ fileName, ...document }) {
  const { uri } = await printToFileAsync(getPrintOptions(document));
  const file = prepareSharedFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function printHtml(document) {
  try {
    await printAsync(getPrintOptions(document));
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') {
      throw error;
    }
  }
}
