import { filePart } from './filePart';

// As sharp from a desktop's screen as from a phone's.
const PIXELS_PER_POINT = 3;

/**
 * A word that holds the end of a direction isolate is drawn letter by letter, which pulls Arabic
 * apart. A zero-width space makes the mark a word of its own.
 */
function separateIsolates(copy, view) {
  const texts = copy.createTreeWalker(view, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    texts.currentNode.data = texts.currentNode.data.replaceAll('\u2069', '\u200b\u2069');
  }
}

/** The address of a PNG of a mounted view. */
export async function captureView(view) {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, {
    scale: PIXELS_PER_POINT,
    logging: false,
    onclone: separateIsolates,
    // It works on a copy of the page, and a sheet's picture needs none of the screens behind it.
    ignoreElements: (element) => element.parentElement === document.body && !element.contains(view),
  });
  return canvas.toDataURL('image/png');
}

/** Gives "shared" or "dismissed", or "saved" where the browser can only download a file. */
export async function sharePicture(uri, name) {
  const file = await filePart({ uri, name: `${name}.png`, type: 'image/png' });
  function save() {
    Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
    return 'saved';
  }
  if (!navigator.canShare?.({ files: [file] })) return save();
  return navigator.share({ files: [file] }).then(
    () => 'shared',
    (error) => (error.name === 'AbortError' ? 'dismissed' : save()),
  );
}
