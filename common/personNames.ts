import type { Language } from './languages';

function isFamilyNameFirst(language: Language): boolean {
  return language === 'hu';
}

export function getGivenName(fullName: string, language: Language): string {
  const words = fullName.split(' ');
  return words[isFamilyNameFirst(language) ? words.length - 1 : 0];
}

export interface NameParts {
  givenName?: string | null;
  familyName?: string | null;
}

/** Join the parts in the order of `language`. Returns null when both are missing. */
export function joinNameParts(
  { givenName, familyName }: NameParts,
  language: Language,
): string | null {
  const parts = isFamilyNameFirst(language)
    ? [familyName, givenName]
    : [givenName, familyName];
  return parts.filter(Boolean).join(' ') || null;
}
