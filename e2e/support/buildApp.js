import { test } from '@playwright/test';
import { exportBrowserPreview } from '../../dev/scripts/browserPreview';

test('export the dev app for the browser', async () => {
  test.setTimeout(900_000);
  await exportBrowserPreview();
});
