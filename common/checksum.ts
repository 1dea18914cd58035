/** Return a stable number for `text`, to pick a variant that never changes. */
export function computeChecksum(text: string): number {
  return [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}
