/** Insert `insertion` at `index`, with a space wherever it would touch a word. */
export function insertText(
  text: string,
  index: number,
  insertion: string,
): { text: string; caretIndex: number } {
  const [before, after] = [text.slice(0, index), text.slice(index)];
  const prefix = before + (/[^\s(]$/.test(before) ? ' ' : '') + insertion;
  return {
    text: prefix + (/^[\p{L}\p{N}]/u.test(after) ? ' ' : '') + after,
    caretIndex: prefix.length,
  };
}
