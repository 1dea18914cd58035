import { Button, Stack } from '@mantine/core';
import { KeyRound } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ManagedBrandResponse,
  rotateApiKey,
} from '../../../api/generated';
import { openConfirmDialog } from '../../../components/confirmDialog';
import { InfoRow } from '../../../components/InfoRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { useFullDate } from '../../../i18n/useFullDate';
import { useOrganisation } from '../../../session/useOrganisation';
import { CopyableCode } from './CopyableCode';

/** On a tablet, the key would otherwise appear below the visible area. */
function scrollToCenter(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

export function ApiKeyCard({ brand }: { brand: ManagedBrandResponse | null }) {
  const { t } = useTranslation('giving');
  const formatFullDate = useFullDate();
  const { id, role } = useOrganisation();
  const [newApiKey, setNewApiKey] = useState<string>();
  const createdAt = brand?.apiKeyCreatedAt;
  const actionKey = createdAt ? 'replace' : 'create';

  function confirmRotation(): void {
    openConfirmDialog({
      icon: KeyRound,
      title: t(`apiKey.${actionKey}.title`),
      message: t(`apiKey.${actionKey}.message`),
      confirmLabel: t(`apiKey.${actionKey}.action`),
      isDestructive: Boolean(createdAt),
      async sendRequest() {
        const { data } = await rotateApiKey({ path: { organisation_id: id } });
        setNewApiKey(data.apiKey);
      },
      invalidates: ['brands'],
      successMessage: t('apiKey.ready'),
    });
  }

  return (
    <SectionCard
      title={t('apiKey.title')}
      description={t('apiKey.description')}
    >
      <InfoRow
        icon={KeyRound}
        title={t(createdAt ? 'apiKey.active' : 'apiKey.none')}
        caption={
          createdAt
            ? formatFullDate(createdAt)
            : !brand && t('apiKey.needsSettings')
        }
      />
      {newApiKey && (
        <Stack key={newApiKey} ref={scrollToCenter}>
          <NoticeBanner tone="warning">{t('apiKey.shownOnce')}</NoticeBanner>
          <CopyableCode code={newApiKey} />
        </Stack>
      )}
      {brand && role === 'owner' && (
        <Button
          variant={createdAt ? 'default' : 'filled'}
          onClick={confirmRotation}
        >
          {t(`apiKey.${actionKey}.action`)}
        </Button>
      )}
    </SectionCard>
  );
}
