import { isolateText } from '@damla/common/bidi';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Skill } from '../../../api/generated';
import { MultiSelectField } from '../../../forms/MultiSelectField';
import { SelectField } from '../../../forms/SelectField';
import { useFormatters } from '../../../i18n/useFormatters';
import type { OpportunityControl } from './opportunitySchema';
import { useLinkableEvents } from './useLinkableEvents';

export function ListingFields({
  control,
  isEventLocked,
}: {
  control: OpportunityControl;
  isEventLocked: boolean;
}) {
  const { t } = useTranslation(['opportunities', 'components', 'common']);
  const { formatCalendarDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { events, error } = useLinkableEvents(
    useWatch({ control, name: 'eventId' }),
  );
  const skillOptions = Object.values(Skill).map(value => ({
    value,
    label: t(`common:skills.${value}`),
  }));
  const eventOptions = events.map(({ id, title, startAt, timeZone }) => ({
    value: id,
    label: `${formatCalendarDate(startAt, timeZone, 'dayMonth')} · ${isolateText(title)}`,
  }));
  const eventHint = t(
    isEventLocked ? 'common:errors.listing_event_locked' : 'fields.eventHint',
  );

  return (
    <>
      <MultiSelectField
        control={control}
        name="skills"
        label={t('fields.skills')}
        description={t('fields.skillsHint')}
        data={skillOptions}
      />
      <SelectField
        control={control}
        name="eventId"
        label={t('fields.event')}
        description={error ? getErrorMessage(error) : eventHint}
        data={eventOptions}
        nothingFoundMessage={t(
          events.length > 0
            ? 'components:noResults.title'
            : 'events.emptyTitle',
        )}
        disabled={isEventLocked}
        searchable
        allowDeselect
        clearable
      />
    </>
  );
}
