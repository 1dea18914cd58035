import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { useMutation } from '@tanstack/react-query';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import {
  createCheckinTokenMutation,
  listStaticTokensInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PaginatedList } from '../../components/PaginatedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { showToast } from '../../components/showToast';
import type { ScreenProps } from '../../routes';
import { NfcSheet } from './components/NfcSheet';
import { StaticTokenCard } from './components/StaticTokenCard';
import { TagIllustration } from './components/TagIllustration';
import { useNfc } from './hooks/useNfc';

export function CheckinTagsScreen({ route }: ScreenProps<'CheckinTags'>) {
  const { eventId } = route.params;
  const path = { event_id: eventId };
  const { t } = useTranslation('staff');
  const nfc = useNfc();
  const tokensQuery = usePaginatedQuery(
    listStaticTokensInfiniteOptions({ path }),
  );
  const creation = useMutation({
    ...createCheckinTokenMutation(),
    meta: { invalidates: ['checkin'] },
    onSuccess: token => writeTag(token.payload),
  });

  async function writeTag(payload: string) {
    const result = await nfc.requestTag((service, prompt) =>
      service.writeText(payload, prompt),
    );
    if (result) {
      showToast({
        tone: result === 'written' ? 'success' : 'danger',
        message: t(`tags.results.${result}`),
      });
    }
  }

  return (
    <ScreenLayout
      title={t('tags.title')}
      footer={
        <ActionButton
          label={t('tags.write')}
          icon={Nfc}
          isLoading={creation.isPending}
          requiresNetwork
          disabledReason={nfc.isSupported ? undefined : t('tags.unsupported')}
          onPress={() => creation.mutate({ path, body: { isStatic: true } })}
        />
      }
    >
      <PaginatedList
        query={tokensQuery}
        subheader={
          tokensQuery.items.length > 0 && (
            <NoticeBanner message={t('tags.note')} />
          )
        }
        renderItem={token => (
          <StaticTokenCard
            eventId={eventId}
            token={token}
            onWrite={nfc.isSupported ? writeTag : undefined}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<TagIllustration />}
            title={t('tags.emptyTitle')}
            message={t('tags.emptyMessage')}
          />
        }
      />
      <NfcSheet {...nfc} />
    </ScreenLayout>
  );
}
