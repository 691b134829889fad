import { IMPORT_LIMITS, IMPORT_TOO_LARGE } from '@doubles/rules/src/spreadsheet/files.js';
import { getDocumentAsync } from 'expo-document-picker';
import { userError } from '../../utils/errors';
import { localFileUri } from './localFile';

/** Lets the admin choose a file, and gives `{ uri, name, type }` or null. */
export async function pickSpreadsheet() {
  // Any type, because devices disagree about a CSV's, and would grey it out.
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  if (asset.size > IMPORT_LIMITS.bytes) throw userError(IMPORT_TOO_LARGE);
  return { uri: asset.uri, name: asset.name, type: asset.mimeType || 'application/octet-stream' };
}

/** Cells that were copied from a spreadsheet, as a file like one that was picked. */
export const pastedSpreadsheet = (text) => ({
  // The byte order mark spares the server a guess at the encoding.
  uri: localFileUri('pasted-cells.txt', `\ufeff${text}`),
  name: 'Pasted',
  type: 'text/plain',
});
