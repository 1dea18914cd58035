import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import type { GrantResponse } from '../../../api/generated';
import { useFormatters } from '../../../i18n/useFormatters';

export function useGrantTexts() {
  const { t } = useTranslation(['grants', 'common']);
  const { formatShortMoney, formatCalendarDate } = useFormatters();
  const language = useLanguage();

  function formatAmountRange({
    minAmount,
    maxAmount,
    currency,
  }: GrantResponse): string {
    const minimum = minAmount && formatShortMoney(minAmount, currency);
    const maximum = maxAmount && formatShortMoney(maxAmount, currency);
    if (maximum) {
      return minimum
        ? `${minimum} – ${maximum}`
        : t('amount.upTo', { amount: maximum });
    }
    return minimum ? t('amount.from', { amount: minimum }) : t('notStated');
  }

  function formatDeadline({ deadline }: GrantResponse): string {
    return deadline
      ? formatCalendarDate(deadline, 'UTC', 'full')
      : t('deadline.rolling');
  }

  /** An empty list gives an empty string. */
  function formatRestrictions(grant: GrantResponse) {
    const list = new Intl.ListFormat(language);
    const countryNames = new Intl.DisplayNames(language, { type: 'region' });
    return {
      themes: list.format(
        grant.themes.map(theme => t(`common:categories.${theme}`)),
      ),
      types: list.format(
        grant.organisationTypes.map(type =>
          t(`common:organisationTypes.${type}`),
        ),
      ),
      countries: list.format(
        grant.countryCodes.map(code => countryNames.of(code) ?? code),
      ),
    };
  }

  return { formatAmountRange, formatDeadline, formatRestrictions };
}
