import { Award, CalendarDays, MapPin, Tag } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { InfoRow } from '../InfoRow';
import { SectionCard } from '../SectionCard';
import { isListing, type Opportunity } from './opportunity';

/** `children` are further rows. */
export function DetailsCard({
  opportunity,
  children,
}: PropsWithChildren<{ opportunity: Opportunity }>) {
  const { t } = useTranslation(['opportunities', 'common']);
  const { formatDateRange, formatTimeRange, formatHours } = useFormatters();
  const {
    startAt,
    endAt,
    timeZone,
    address,
    cityName,
    points,
    hours,
    category,
  } = opportunity;
  const skills = isListing(opportunity) ? opportunity.skills : [];

  return (
    <SectionCard title={t('details')}>
      <InfoRow
        icon={CalendarDays}
        title={formatDateRange(startAt, endAt, timeZone, 'full')}
        caption={formatTimeRange(startAt, endAt, timeZone)}
      />
      <InfoRow icon={MapPin} title={address} caption={cityName} />
      <InfoRow
        icon={Award}
        title={t('common:units.points', { count: points })}
        caption={formatHours(hours)}
      />
      <InfoRow
        icon={Tag}
        title={t(`common:categories.${category}`)}
        caption={skills.map(skill => t(`common:skills.${skill}`)).join(' · ')}
      />
      {children}
    </SectionCard>
  );
}
