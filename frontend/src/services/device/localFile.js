import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Keeps text or bytes as a file for as long as the app runs, and gives its address. */
export function localFileUri(name, contents) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(contents);
  return file.uri;
}

/** Hands a file to the player, through the share sheet, which can also save it. */
export const offerFile = (name, contents, mimeType) =>
  shareAsync(localFileUri(name, contents), { mimeType });
