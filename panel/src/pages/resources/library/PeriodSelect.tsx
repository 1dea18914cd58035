import { toZonedMoment } from '@damla/common/timeZones';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../../session/useOrganisation';
import { FilterSelect } from '../FilterSelect';

interface PeriodSelectProps {
  /** Undefined for the last twelve months. */
  year: number | undefined;
  onChange: (year: number | undefined) => void;
}

export function PeriodSelect({ year, onChange }: PeriodSelectProps) {
  const { t } = useTranslation('library');
  const { createdAt, timeZone } = useOrganisation();
  const currentYear = toZonedMoment(Date.now(), timeZone).year();
  const yearCount = currentYear - toZonedMoment(createdAt, timeZone).year() + 1;
  const years = Array.from(
    { length: yearCount },
    (_, index) => currentYear - index,
  );

  return (
    <FilterSelect
      label={t('period')}
      options={[
        { label: t('lastTwelveMonths') },
        ...years.map(value => ({ value, label: String(value) })),
      ]}
      value={year}
      onChange={onChange}
    />
  );
}
