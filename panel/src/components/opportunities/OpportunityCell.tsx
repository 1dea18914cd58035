import { CATEGORY_TONES } from '@damla/common/categoryTones';
import { Group, Image } from '@mantine/core';
import {
  BookOpen,
  HeartPulse,
  type LucideIcon,
  Palette,
  PawPrint,
  Sprout,
  Tent,
  Users,
  Utensils,
} from 'lucide-react';
import type { Category, ListingSummary } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { getOrganisationPath } from '../../session/useOrganisation';
import { IconDisc } from '../IconDisc';
import { TitleCell } from '../TitleCell';
import type { OpportunityKind } from './opportunity';

const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  animals: PawPrint,
  community: Users,
  culture: Palette,
  disaster_relief: Tent,
  education: BookOpen,
  environment: Sprout,
  food: Utensils,
  health: HeartPulse,
};

/** The cover or category icon, the title as a link, and the schedule. */
export function OpportunityCell({
  kind,
  opportunity,
}: {
  kind: OpportunityKind;
  opportunity: ListingSummary;
}) {
  const { formatSchedule } = useFormatters();
  const { id, orgId, title, category, coverUrl } = opportunity;

  return (
    <Group gap="sm" wrap="nowrap">
      {coverUrl ? (
        <Image
          src={coverUrl}
          alt=""
          loading="lazy"
          w={40}
          h={40}
          flex="none"
          radius="md"
        />
      ) : (
        <IconDisc
          icon={CATEGORY_ICONS[category]}
          tone={CATEGORY_TONES[category]}
        />
      )}
      <TitleCell
        title={title}
        caption={formatSchedule(opportunity)}
        to={getOrganisationPath(orgId, `${kind}/${id}`)}
      />
    </Group>
  );
}
