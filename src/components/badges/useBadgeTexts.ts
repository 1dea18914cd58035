import { useTranslation } from 'react-i18next';
import type { BadgeResponse } from '../../api/generated';
import { BADGE_APPEARANCES } from './badgeAppearance';

export function useBadgeTexts({
  code,
  earnedAt,
  progress,
  target,
}: BadgeResponse) {
  const { t } = useTranslation(['me', 'common']);
  const name = t(`common:badges.${code}.name`);
  const progressText = t(
    BADGE_APPEARANCES[code].isMeasuredInHours
      ? 'badges.hoursProgress'
      : 'badges.progress',
    { progress, target },
  );

  return {
    name,
    progressText,
    description: t(`common:badges.${code}.description`),
    accessibleName: earnedAt
      ? name
      : t('badges.lockedLabel', { name, progress: progressText }),
  };
}
