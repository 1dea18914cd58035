import { Group, Stack, Text } from '@mantine/core';
import { Check, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import type { OrganisationGrantResponse } from '../../../api/generated';
import { useGrantTexts } from './useGrantTexts';

interface Reason {
  isMet: boolean;
  text: string;
}

/** The themes come first, as they say the most about this organisation. */
function useReasons(grant: OrganisationGrantResponse): Reason[] {
  const { t } = useTranslation(['grants', 'common']);
  const { types, countries } = useGrantTexts().formatRestrictions(grant);
  const { sharedThemes, isTypeEligible, isCountryEligible } = grant.match;
  const acceptsAnyTheme = grant.themes.length === 0;
  const themeReasons = sharedThemes.map(({ theme, opportunityCount }) => ({
    isMet: true,
    text: t('match.theme', {
      theme: t(`common:categories.${theme}`),
      count: opportunityCount,
    }),
  }));
  if (themeReasons.length === 0) {
    themeReasons.push({
      isMet: acceptsAnyTheme,
      text: t(acceptsAnyTheme ? 'match.anyTheme' : 'match.otherThemes'),
    });
  }
  return [
    ...themeReasons,
    {
      isMet: isTypeEligible,
      text: isTypeEligible ? t('match.type') : t('match.otherTypes', { types }),
    },
    {
      isMet: isCountryEligible,
      text: isCountryEligible
        ? t('match.country')
        : t('match.otherCountries', { countries }),
    },
  ];
}

function ReasonRow({ reason, size }: { reason: Reason; size: 'xs' | 'sm' }) {
  const Icon = reason.isMet ? Check : X;
  return (
    <Group gap={6} wrap="nowrap" align="flex-start">
      <Text
        c={reason.isMet ? 'success' : 'danger'}
        lh={1}
        mt={size === 'sm' ? 2 : 0}
      >
        <Icon size={16} />
      </Text>
      <Text size={size} c="neutral">
        {reason.text}
      </Text>
    </Group>
  );
}

export function MatchReasons({ grant }: { grant: OrganisationGrantResponse }) {
  return (
    <Stack gap="xs">
      {useReasons(grant).map(reason => (
        <ReasonRow key={reason.text} reason={reason} size="sm" />
      ))}
    </Stack>
  );
}

/** The strongest reason against the grant, or else the first one for it. */
export function MainMatchReason({
  grant,
}: {
  grant: OrganisationGrantResponse;
}) {
  const reasons = useReasons(grant);
  const reason = reasons.filter(({ isMet }) => !isMet).at(-1) ?? reasons[0];
  return <ReasonRow reason={reason} size="xs" />;
}
