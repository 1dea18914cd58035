import type { KnownBloodType } from '../../services';

const BLOOD_TYPE_PATTERN =
  /^(?:BLOOD)?(?:GROUP)?(AB|A|B|O|0)(?:RHD?)?(\+|-|−|POS(?:ITIVE)?|NEG(?:ATIVE)?)$/;

/** Parse text such as `O+`, `A Pos` or `AB Rh(D) negative`. Any further word makes it null. */
export function parseBloodType(text: string): KnownBloodType | null {
  const match = BLOOD_TYPE_PATTERN.exec(
    text.toUpperCase().replace(/[\s()]/g, ''),
  );
  if (!match) {
    return null;
  }
  const [, group, rhFactor] = match;
  const isPositive = rhFactor === '+' || rhFactor.startsWith('POS');
  // The API writes group O as the digit 0.
  return `${group.replace('O', '0')}${isPositive ? '+' : '-'}` as KnownBloodType;
}
