import { isolateText } from '@damla/common/bidi';
import { SimpleGrid } from '@mantine/core';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/SectionCard';
import { DateField } from '../../../forms/DateField';
import { SelectField } from '../../../forms/SelectField';
import { TimeField } from '../../../forms/TimeField';
import type { ApiForm } from '../../../forms/useApiForm';
import type { OpportunityDraft, OpportunityValues } from './opportunitySchema';

const MAX_WEEK_COUNT = 26;

interface ScheduleFieldsProps {
  form: ApiForm<OpportunityValues, OpportunityDraft>;
  canRepeat: boolean;
}

export function ScheduleFields({ form, canRepeat }: ScheduleFieldsProps) {
  const { t } = useTranslation('opportunities');
  const { control, getValues, setValue } = form;
  const [city, startDate, eventId, weekCount] = useWatch({
    control,
    name: ['city', 'startDate', 'eventId', 'weekCount'],
  });
  const repeatOptions = Array.from({ length: MAX_WEEK_COUNT }, (_, index) => ({
    value: String(index + 1),
    label:
      index === 0
        ? t('repeat.never')
        : t('repeat.weekly', { count: index + 1 }),
  }));

  // The end date follows the start date, unless the user has set a later one.
  const previousStartDateRef = useRef(startDate);
  useEffect(() => {
    const endDate = getValues('endDate');
    const isFollowing = !endDate || endDate === previousStartDateRef.current;
    if (
      startDate &&
      startDate !== endDate &&
      (isFollowing || endDate < startDate)
    ) {
      setValue('endDate', startDate, { shouldValidate: true });
    }
    previousStartDateRef.current = startDate;
  }, [startDate, getValues, setValue]);

  return (
    <SectionCard
      title={t('sections.schedule')}
      description={
        city ? t('timeZoneHint', { city: isolateText(city.name) }) : undefined
      }
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          control={control}
          name="startDate"
          label={t('fields.startDate')}
        />
        <TimeField
          control={control}
          name="startTime"
          label={t('fields.startTime')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('fields.endDate')}
          minDate={startDate ?? undefined}
        />
        <TimeField
          control={control}
          name="endTime"
          label={t('fields.endTime')}
        />
      </SimpleGrid>
      {canRepeat && !eventId && (
        <SelectField
          control={control}
          name="weekCount"
          label={t('repeat.label')}
          description={weekCount !== '1' && t('repeat.hint')}
          data={repeatOptions}
        />
      )}
    </SectionCard>
  );
}
