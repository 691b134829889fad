import { groupOfFour } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone } from './support/phone';

// expo-file-system runs over Expo's own in-memory stand-in.
let mockAssets;
const mockShared = [];
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: !mockAssets, assets: mockAssets }),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, options) => void mockShared.push({ uri, ...options }),
}));

globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

const textAt = (uri) => new (require('expo-file-system').File)(uri).text();

/** Does what a phone's network layer does with a form: it reads each file from its address. */
async function sendForms(config, send) {
  if (config.data instanceof FormData) {
    let body = '';
    for (const { headers, string, uri } of config.data.getParts()) {
      const disposition = `Content-Disposition: ${headers['content-disposition']}`;
      body += `--part\r\n${disposition}\r\n\r\n${string ?? (await textAt(uri))}\r\n`;
    }
    config.data = `${body}--part--`;
    config.headers.setContentType('multipart/form-data; boundary=part');
  }
  return send();
}

async function openSettings() {
  signInOnPhone((await groupOfFour()).ann);
  phone.intercept = sendForms;
  const app = launchApp();
  await app.tap('Settings');
  return app;
}

test('pasted cells are imported, and the export that is shared can be picked again', async () => {
  const { see, tap, type, waitFor } = await openSettings();
  await tap('Group settings');
  await tap('Import past matches');
  await tap('Paste cells');
  await type(
    'Cells from your spreadsheet',
    'Date\tWinners\tLosers\tScore\n2024-03-04\tAnn/Zoë\tCy/Di\t6-1',
  );
  await tap('Read the cells');
  await tap('Import 1 match');
  await see('1 match imported.');

  await tap('Settings');
  await tap('Export history');
  await tap('Export a CSV file');
  await waitFor(() => expect(mockShared).toHaveLength(1));
  const [{ uri, mimeType }] = mockShared;
  expect([uri.slice(-4), mimeType]).toEqual(['.csv', 'text/csv']);
  expect(await textAt(uri)).toContain('2024-03-04,Ann,Zoë,Cy,Di,6,1');

  await tap('Back');
  await tap('Group settings');
  await tap('Import past matches');
  mockAssets = [{ uri, name: 'history.csv', size: 11_000_000 }];
  await tap('Choose a file');
  await see(/over 10 MB/);
  await tap('OK');
  mockAssets = [{ uri, name: 'history.csv', size: 200 }];
  await tap('Choose a file');
  await see('Nothing to add');
});
