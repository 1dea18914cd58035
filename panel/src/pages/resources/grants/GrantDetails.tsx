import { Button, SimpleGrid, Text } from '@mantine/core';
import {
  Building2,
  CalendarClock,
  CalendarRange,
  Coins,
  ExternalLink,
  Globe,
  Percent,
  Shapes,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { GrantResponse } from '../../../api/generated';
import { InfoRow } from '../../../components/InfoRow';
import { SectionCard } from '../../../components/SectionCard';
import { UserText } from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useGrantTexts } from './useGrantTexts';

const COLLAPSED_LINE_COUNT = 8;

export function GrantDetails({ grant }: { grant: GrantResponse }) {
  const { t } = useTranslation('grants');
  const { formatPercent } = useFormatters();
  const { formatAmountRange, formatDeadline, formatRestrictions } =
    useGrantTexts();
  const { themes, types, countries } = formatRestrictions(grant);
  const { minCoFundingPct, maxDurationMonths } = grant;

  return (
    <>
      <SectionCard title={t('about')}>
        {grant.description && (
          <UserText
            text={grant.description}
            collapsedLineCount={COLLAPSED_LINE_COUNT}
          />
        )}
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <InfoRow
            icon={Coins}
            title={formatAmountRange(grant)}
            caption={t('amount.label')}
          />
          <InfoRow
            icon={CalendarClock}
            title={formatDeadline(grant)}
            caption={t('deadline.label')}
          />
        </SimpleGrid>
        {grant.url && (
          <Button
            component="a"
            href={grant.url}
            target="_blank"
            rel="noreferrer"
            variant="default"
            leftSection={<ExternalLink />}
            me="auto"
          >
            {t('officialPage')}
          </Button>
        )}
      </SectionCard>
      <SectionCard title={t('conditions')}>
        {grant.eligibility && (
          <UserText
            text={grant.eligibility}
            collapsedLineCount={COLLAPSED_LINE_COUNT}
          />
        )}
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <InfoRow
            icon={Shapes}
            title={themes || t('anyTheme')}
            caption={t('themes')}
          />
          <InfoRow
            icon={Building2}
            title={types || t('anyApplicant')}
            caption={t('applicants')}
          />
          <InfoRow
            icon={Globe}
            title={countries || t('anyCountry')}
            caption={t('countries')}
          />
          {minCoFundingPct !== null && (
            <InfoRow
              icon={Percent}
              title={formatPercent(minCoFundingPct)}
              caption={t('minCoFunding')}
            />
          )}
          {maxDurationMonths !== null && (
            <InfoRow
              icon={CalendarRange}
              title={t('months', { count: maxDurationMonths })}
              caption={t('maxDuration')}
            />
          )}
        </SimpleGrid>
        <Text size="xs" c="dimmed">
          {t('disclaimer')}
        </Text>
      </SectionCard>
    </>
  );
}
