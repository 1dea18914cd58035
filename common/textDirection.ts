import { isolateText } from './bidi';
import type { TextDirection } from './languages';

/** Letters of the supported languages: Latin and Cyrillic, and Arabic script. */
export const LETTERS_BY_DIRECTION: Record<TextDirection, RegExp> = {
  ltr: /[A-Za-z\u00C0-\u02AF\u0400-\u04FF]/,
  rtl: /[\u0620-\u064A\u066E-\u06D3]/,
};

/**
 * Isolates each paragraph of `text` that is written entirely against
 * `layoutDirection`. Otherwise a leading number or a final full stop would
 * move to the paragraph's opposite end.
 */
export function isolateOppositeParagraphs(
  text: string,
  layoutDirection: TextDirection,
): string {
  const layoutLetters = LETTERS_BY_DIRECTION[layoutDirection];
  const oppositeLetters =
    LETTERS_BY_DIRECTION[layoutDirection === 'rtl' ? 'ltr' : 'rtl'];

  return text.replace(/.+/g, paragraph => {
    const isOpposite =
      oppositeLetters.test(paragraph) && !layoutLetters.test(paragraph);
    const hasNeutralEdge =
      !oppositeLetters.test(paragraph[0]) ||
      !oppositeLetters.test(paragraph.slice(-1));
    return isOpposite && hasNeutralEdge ? isolateText(paragraph) : paragraph;
  });
}
