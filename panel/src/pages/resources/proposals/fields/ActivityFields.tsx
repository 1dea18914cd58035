import { NativeSelect } from '@mantine/core';
import { range } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { zActivityRow } from '../../../../api/generated/zod.gen';
import { CalendarInput } from '../../../../forms/CalendarInput';
import { useDraft } from '../draft/useDraft';
import { CellInput } from './CellInput';
import { RowList } from './RowList';
import { TimelineChart } from './TimelineChart';

const MONTH_NUMBERS = range(1, Number(zActivityRow.shape.startMonth.maxValue));

const SELECT_WIDTH = { base: 'calc(50% - 0.25rem)', xs: 130 };

export function ActivityFields() {
  const { t } = useTranslation(['proposals', 'grants']);
  const { content, updateContent } = useDraft();
  const startOptions = MONTH_NUMBERS.map(number => ({
    value: String(number),
    label: t('timeline.month', { number }),
  }));
  const durationOptions = MONTH_NUMBERS.map(count => ({
    value: String(count),
    label: t('grants:months', { count }),
  }));

  return (
    <>
      <CalendarInput
        label={t('fields.startDate')}
        maw={280}
        allowDeselect
        value={content.startDate}
        onChange={startDate => updateContent({ startDate })}
      />
      <RowList
        name="activities"
        emptyRow={{ description: '', startMonth: 1, monthCount: 1 }}
        renderFields={(row, updateRow) => (
          <>
            <CellInput
              label={t('rows.activities.description')}
              value={row.description}
              onChange={description => updateRow({ description })}
            />
            <NativeSelect
              label={t('rows.activities.startMonth')}
              w={SELECT_WIDTH}
              data={startOptions}
              value={row.startMonth}
              onChange={event =>
                updateRow({ startMonth: Number(event.currentTarget.value) })
              }
            />
            <NativeSelect
              label={t('rows.activities.monthCount')}
              w={SELECT_WIDTH}
              data={durationOptions}
              value={row.monthCount}
              onChange={event =>
                updateRow({ monthCount: Number(event.currentTarget.value) })
              }
            />
          </>
        )}
      />
      {content.activities.length > 0 && <TimelineChart />}
    </>
  );
}
