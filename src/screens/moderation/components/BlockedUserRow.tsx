import { useIsOnline } from '@damla/common/api/useIsOnline';
import { isolateText } from '@damla/common/bidi';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BlockedUserResponse } from '../../../api/generated';
import { unblockUserMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
import { BLOCK_TAGS } from '../../../components/moderation/blockTags';
import { Monogram } from '../../../components/Monogram';
import { showToast } from '../../../components/showToast';
import { TextLink } from '../../../components/TextLink';
import { useFormatters } from '../../../i18n/useFormatters';

export function BlockedUserRow({ user }: { user: BlockedUserResponse }) {
  const { t } = useTranslation('moderation');
  const { formatCalendarDate } = useFormatters();
  const isOnline = useIsOnline();
  const name = user.firstName || t('blocked.unnamed');
  const unblock = useMutation({
    ...unblockUserMutation(),
    meta: { invalidates: BLOCK_TAGS },
    onSuccess: () =>
      showToast({
        message: t('blocked.unblocked', { name: isolateText(name) }),
      }),
  });

  return (
    <ContentCard>
      <InfoRow
        leading={<Monogram name={name} />}
        title={name}
        subtitle={t('blocked.since', {
          date: formatCalendarDate(user.createdAt, undefined, 'full'),
        })}
        action={
          <TextLink
            label={t('blocked.unblock')}
            aria-label={t('blocked.unblockNamed', { name })}
            disabled={!isOnline}
            isLoading={unblock.isPending}
            onPress={() => unblock.mutate({ path: { user_id: user.userId } })}
          />
        }
      />
    </ContentCard>
  );
}
