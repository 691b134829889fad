export const localFileUri = (_name, contents, type) =>
  URL.createObjectURL(new Blob([contents], { type }));

/** Downloads a file. A browser would refuse to share one so long after the tap. */
export function offerFile(name, contents, type) {
  const href = localFileUri(name, contents, type);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
