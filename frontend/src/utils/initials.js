const lettersOf = (text) => text.match(/[\p{L}\p{N}]\p{M}*/gu) ?? [];

/** "DK" for Dave Kent, and "Da" for Dave alone, so that he and Derek differ. */
export function initialsOf(name) {
  const words = name
    .split(/\s+/)
    .map(lettersOf)
    .filter((letters) => letters.length > 0);
  if (words.length === 0) return [...name][0] ?? '?';
  const [first, second = ''] = words[0];
  return first.toUpperCase() + (words.length > 1 ? words.at(-1)[0].toUpperCase() : second);
}
