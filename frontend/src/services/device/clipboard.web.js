// expo-clipboard takes the same two steps, but reports success even when the second is refused.

function copyBySelecting(text) {
  const field = Object.assign(document.createElement('textarea'), { value: text, readOnly: true });
  field.style.cssText = 'position: fixed; top: 0; opacity: 0';
  const focused = document.activeElement;
  // Beside the control that was pressed, since an open sheet keeps the focus inside itself.
  (focused?.closest('[aria-modal]') ?? document.body).append(field);
  field.select();
  const wasCopied = document.execCommand('copy');
  field.remove();
  focused?.focus();
  return wasCopied;
}

/** Resolves to whether the text was copied. Plain HTTP has no `navigator.clipboard`. */
export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyBySelecting(text);
  }
}
