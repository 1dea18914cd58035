import { isolateText } from '@damla/common/bidi';
import { Box, Button, Group, Paper, Skeleton, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CitationCreate } from '../../../../api/generated';
import { getFiguresOptions } from '../../../../api/generated/@tanstack/react-query.gen';
import { QueryContent } from '../../../../components/QueryContent';
import { TitleCell } from '../../../../components/TitleCell';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../../session/useOrganisation';
import { ItemTable } from '../../library/ItemTable';
import { PeriodSelect } from '../../library/PeriodSelect';
import { getMetricValue, PlatformTable } from '../../library/PlatformTable';
import { usePlatformTotals } from '../../library/usePlatformTotals';
import { useSeriesTexts } from '../../library/useSeriesTexts';

interface PickerProps {
  onPick: (reference: CitationCreate['reference']) => void;
}

function InsertButton({
  name,
  label,
  onClick,
}: {
  name: string;
  label: string;
  onClick: () => void;
}) {
  const { t } = useTranslation('proposals');
  return (
    <Button
      variant="light"
      leftSection={<Plus />}
      aria-label={t('citations.insert', { name: isolateText(name), label })}
      onClick={onClick}
    >
      {label}
    </Button>
  );
}

export function OwnFigurePicker({ onPick }: PickerProps) {
  const { getLabel, getDefinition, formatValue } = useSeriesTexts();
  const [year, setYear] = useState<number>();
  const figuresQuery = useQuery(
    getFiguresOptions({ path: useOrganisationParameter(), query: { year } }),
  );

  return (
    <Stack gap="xs">
      <PeriodSelect year={year} onChange={setYear} />
      <QueryContent
        query={figuresQuery}
        skeleton={<Skeleton h={240} radius="lg" />}
      >
        {figures =>
          figures.series.map(series => (
            <Paper key={getLabel(series)} withBorder px="md" py="sm">
              <Group gap="xs">
                <Box flex="1 1 12rem">
                  <TitleCell
                    title={getLabel(series)}
                    caption={getDefinition(series)}
                  />
                </Box>
                <InsertButton
                  name={getLabel(series)}
                  label={formatValue(series, series.total)}
                  onClick={() =>
                    onPick({
                      type: 'own_figure',
                      metric: series.metric,
                      currency: series.currency,
                      year,
                    })
                  }
                />
              </Group>
            </Paper>
          ))
        }
      </QueryContent>
    </Stack>
  );
}

export function PlatformFigurePicker({ onPick }: PickerProps) {
  const { formatNumber } = useFormatters();
  const totals = usePlatformTotals();

  return (
    <PlatformTable
      totals={totals}
      renderValue={(total, metric) => (
        <InsertButton
          name={totals.getGroupName(total)}
          label={formatNumber(getMetricValue(total, metric))}
          onClick={() =>
            onPick({
              type: 'platform_figure',
              metric,
              dimension: total.dimension,
              key: total.key,
            })
          }
        />
      )}
    />
  );
}

export function DocumentPicker({ onPick }: PickerProps) {
  const { t } = useTranslation('proposals');
  return (
    <ItemTable
      renderActions={item => (
        <InsertButton
          name={item.title}
          label={t('citations.cite')}
          onClick={() => onPick({ type: 'library_item', itemId: item.id })}
        />
      )}
    />
  );
}
