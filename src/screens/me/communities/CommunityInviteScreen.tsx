import { isNotFoundError } from '@damla/common/api/queryState';
import { useMutation, useQuery } from '@tanstack/react-query';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import {
  getCommunityInviteOptions,
  joinCommunityMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { NotFoundIllustration } from '../../../components/illustrations/NotFoundIllustration';
import { InfoRow } from '../../../components/InfoRow';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SectionHeader } from '../../../components/SectionHeader';
import { showToast } from '../../../components/showToast';
import { useReplaceScreen } from '../../../components/useReplaceScreen';
import type { ScreenProps } from '../../../routes';
import { CommunityLayout } from './CommunityLayout';
import { MEMBERSHIP_TAGS } from './membership';

export function CommunityInviteScreen({
  route,
}: ScreenProps<'CommunityInvite'>) {
  const { code } = route.params;
  const { t } = useTranslation(['communities', 'common']);
  const { communityIds } = useCurrentUser();
  const replaceScreen = useReplaceScreen();
  const inviteQuery = useQuery({
    ...getCommunityInviteOptions({ path: { code } }),
    // Each request with a wrong code counts towards the user's rate limit.
    enabled: query => !isNotFoundError(query.state.error),
  });
  const join = useMutation({
    ...joinCommunityMutation(),
    meta: { invalidates: MEMBERSHIP_TAGS },
    onSuccess({ id, name }) {
      showToast({ message: t('join.welcome', { name }) });
      openCommunity(id);
    },
  });

  function openCommunity(communityId: string) {
    replaceScreen('CommunityDetail', { communityId });
  }

  if (isNotFoundError(inviteQuery.error)) {
    return (
      <ScreenLayout isScrollable>
        <EmptyState
          illustration={<NotFoundIllustration />}
          title={t('join.invalidTitle')}
          message={t('common:errors.join_code_invalid')}
          action={{
            label: t('join.title'),
            onPress: () => replaceScreen('CommunityJoinForm', undefined),
          }}
        />
      </ScreenLayout>
    );
  }
  return (
    <CommunityLayout
      query={inviteQuery}
      onRefresh={inviteQuery.refetch}
      renderFooter={({ id }) =>
        communityIds.includes(id) && !join.isPending ? (
          <ActionButton
            label={t('join.open')}
            onPress={() => openCommunity(id)}
          />
        ) : (
          <ActionButton
            requiresNetwork
            label={t('join.action')}
            isLoading={join.isPending}
            onPress={() => join.mutate({ body: { code } })}
          />
        )
      }
    >
      {() => (
        <>
          <SectionHeader title={t('join.invited')} />
          <InfoRow
            icon={Trophy}
            tone="success"
            title={t('join.pointsTitle')}
            subtitle={t('join.pointsMessage')}
          />
          <InfoRow
            icon={Droplet}
            tone="danger"
            title={t('join.bloodTitle')}
            subtitle={t('join.bloodMessage')}
          />
          <InfoRow
            icon={Eye}
            title={t('join.privacyTitle')}
            subtitle={t('join.privacyMessage')}
          />
        </>
      )}
    </CommunityLayout>
  );
}
