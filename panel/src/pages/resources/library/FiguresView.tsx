import { useLanguage } from '@damla/common/useLanguage';
import { Group, SimpleGrid, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFigures, type FiguresResponse } from '../../../api/generated';
import { getFiguresOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { type Column, DataTable } from '../../../components/DataTable';
import { FilterChips } from '../../../components/FilterChips';
import { MonthlyChart } from '../../../components/MonthlyChart';
import { NoFiguresCard } from '../../../components/NoFiguresCard';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { StatisticsCard } from '../../../components/StatisticsCard';
import { TableCard } from '../../../components/TableCard';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { DownloadButton } from '../../../files/DownloadButton';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOrganisationParameter } from '../../../session/useOrganisation';
import { PeriodSelect } from './PeriodSelect';
import { useSeriesTexts } from './useSeriesTexts';

const FORMATS = ['charts', 'table'] as const;

function FigureCharts({ figures }: { figures: FiguresResponse }) {
  const { getLabel, getDefinition } = useSeriesTexts();

  return (
    <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
      {figures.series.map(series => (
        <SectionCard
          key={getLabel(series)}
          title={getLabel(series)}
          description={getDefinition(series)}
        >
          <MonthlyChart
            label={getLabel(series)}
            months={figures.months}
            values={series.values.map(Number)}
          />
        </SectionCard>
      ))}
    </SimpleGrid>
  );
}

function FigureTable({ figures }: { figures: FiguresResponse }) {
  const { t } = useTranslation('library');
  const { formatCalendarDate } = useFormatters();
  const { getLabel, formatValue } = useSeriesTexts();
  const columns: Column<number>[] = [
    {
      header: t('month'),
      renderCell: index =>
        formatCalendarDate(figures.months[index], 'UTC', 'monthYear'),
    },
    ...figures.series.map<Column<number>>(series => ({
      header: getLabel(series),
      align: 'end',
      renderCell: index => formatValue(series, series.values[index]),
    })),
  ];

  return (
    <TableCard>
      <DataTable
        label={t('views.figures')}
        columns={columns}
        items={[...figures.months.keys()].reverse()}
        getRowKey={index => index}
      />
    </TableCard>
  );
}

export function FiguresView() {
  const { t } = useTranslation('library');
  const { getLabel, formatValue } = useSeriesTexts();
  const locale = useLanguage();
  const path = useOrganisationParameter();
  const [format, setFormat] = useUrlFilter(FORMATS, 'format');
  const [year, setYear] = useState<number>();
  const figuresQuery = useQuery(getFiguresOptions({ path, query: { year } }));

  return (
    <>
      <Group gap="xs">
        <FilterChips
          options={FORMATS.map(value => ({
            value,
            label: t(`formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <PeriodSelect year={year} onChange={setYear} />
        <DownloadButton
          label={t('downloadCsv')}
          fileName={`${t('views.figures')} (${year ?? t('lastTwelveMonths')}).csv`}
          sendRequest={options =>
            exportFigures({ ...options, path, query: { year, locale } })
          }
        />
      </Group>
      <QueryContent
        query={figuresQuery}
        skeleton={<Skeleton h={420} radius="lg" />}
      >
        {figures =>
          figures.series.some(series => Number(series.total) > 0) ? (
            <>
              <StatisticsCard
                statistics={figures.series.map(series => ({
                  label: getLabel(series),
                  value: formatValue(series, series.total),
                }))}
              />
              {format === 'charts' ? (
                <FigureCharts figures={figures} />
              ) : (
                <FigureTable figures={figures} />
              )}
            </>
          ) : (
            <NoFiguresCard />
          )
        }
      </QueryContent>
    </>
  );
}
