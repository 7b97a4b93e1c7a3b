import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const html = '<p>Guide</p>';

async function openPrintScreen() {
  const renderPrintDocument = respondWith({ html });
  const { services } = await renderApp({ handlers: { renderPrintDocument } });
  await pressControl('Share', 'tab');
  await pressControl(/^Print a copy/);
  return { services, getSentBody: () => renderPrintDocument.mock.lastCall[0].body };
}

test('the default is the emergency sheet without codes', async () => {
  const { services, getSentBody } = await openPrintScreen();

  await pressControl('Print');

  await waitFor(() =>
    expect(services.printHtml).toHaveBeenCalledWith({ html, paperSize: 'letter' }),
  );
  expect(getSentBody()).toEqual({ kind: 'emergencySheet', includeCodes: false });
});

test('the full guide can be shared with codes, on A4', async () => {
  const { services, getSentBody } = await openPrintScreen();
  await pressControl(/^Full guide/, 'radio');
  await pressControl('A4', 'radio');
  fireEvent(screen.getByLabelText('Include codes'), 'valueChange', true);

  await pressControl('Share as PDF');

  const expected = { fileName: 'backsoon-care-guide.pdf', html, paperSize: 'a4' };
  await waitFor(() => expect(services.sharePdf).toHaveBeenCalledWith(expected));
  expect(getSentBody()).toEqual({ kind: 'fullGuide', includeCodes: true });
});
