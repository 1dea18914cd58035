import type { TFunction } from 'i18next';
import { isolateLeftToRight } from './bidi';
import { createDateFormatters } from './dateFormatters';
import type { BloodType } from './generated';
import { type Language, LANGUAGES } from './languages';
import { formatLocalNumber } from './numbers';

const MIN_TRUNCATED_AMOUNT = 100;

/** The API sends money and rates as decimal strings. */
type Numeric = number | string;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(
  t: TFunction<'common'>,
  language: Language,
  deviceTimeZone: string,
) {
  /** Protect the character order of `text` when the language is right-to-left. */
  function formatLeftToRight(text: string): string {
    return LANGUAGES[language].direction === 'rtl'
      ? isolateLeftToRight(text)
      : text;
  }

  function formatNumber(value: Numeric, maximumFractionDigits = 2): string {
    return formatLocalNumber(Number(value), language, {
      maximumFractionDigits,
    });
  }

  /** `percentage` is on the scale 0 to 100. */
  function formatPercent(percentage: Numeric): string {
    return formatLocalNumber(Number(percentage) / 100, language, {
      style: 'percent',
      maximumFractionDigits: 2,
    });
  }

  function formatMoney(
    amount: Numeric,
    currency: string,
    minimumFractionDigits?: number,
  ): string {
    const text = formatLocalNumber(Number(amount), language, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits,
    });
    // In right-to-left text, `US$` would be displayed as `$US`.
    return text.replace(/[A-Z]+\$/, formatLeftToRight);
  }

  /** Like `formatMoney`, but a whole `amount` has no decimals. */
  function formatShortMoney(amount: Numeric, currency: string): string {
    const isWhole = Number.isInteger(Number(amount));
    return formatMoney(amount, currency, isWhole ? 0 : undefined);
  }

  /** For a statistic, which has no room for the decimals of a large `amount`. */
  function formatCompactMoney(amount: number, currency: string): string {
    return formatShortMoney(
      amount >= MIN_TRUNCATED_AMOUNT ? Math.floor(amount) : amount,
      currency,
    );
  }

  function formatHours(hours: Numeric): string {
    return t('units.hours', { count: Number(hours) });
  }

  /** `+80 points`. The sign stays with the number, which Hausa writes after the noun. */
  function formatPointsGain(points: number): string {
    return t('units.points', { count: points }).replace(/\d/, '+$&');
  }

  function getBloodGroup(bloodType: BloodType): string {
    return bloodType.slice(0, -1).replace('0', t('bloodTypes.groupZero'));
  }

  /** `B−`; the wire format's digit `0` becomes the language's own symbol. */
  function formatBloodType(bloodType: BloodType): string {
    if (bloodType === 'unknown') {
      return t('bloodTypes.unknown');
    }
    const rhSign = bloodType.endsWith('+') ? '+' : '−';
    return formatLeftToRight(`${getBloodGroup(bloodType)}${rhSign}`);
  }

  /** `B negative`, for screen readers. */
  function formatSpokenBloodType(bloodType: BloodType): string {
    if (bloodType === 'unknown') {
      return t('bloodTypes.unknown');
    }
    const rhFactor = bloodType.endsWith('+') ? 'positive' : 'negative';
    return t(`bloodTypes.${rhFactor}`, { group: getBloodGroup(bloodType) });
  }

  return {
    ...createDateFormatters(t, language, deviceTimeZone),
    formatLeftToRight,
    formatNumber,
    formatPercent,
    formatMoney,
    formatShortMoney,
    formatCompactMoney,
    formatHours,
    formatPointsGain,
    formatBloodType,
    formatSpokenBloodType,
  };
}
