import { filePart } from './filePart';

/** Shares a picture of a mounted view, or downloads it where the browser can't share files. */
export async function shareImage(view) {
  const { captureRef } = await import('react-native-view-shot');
  const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
  const file = await filePart({ uri, name: 'invitation.png', type: 'image/png' });

  const download = () =>
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  if (!navigator.canShare?.({ files: [file] })) return download();
  return navigator
    .share({ files: [file] })
    .catch((error) => error.name === 'AbortError' || download());
}
