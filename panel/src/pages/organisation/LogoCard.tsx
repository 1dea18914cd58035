import { Button, Group } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  deleteOrganisationLogo,
  uploadOrganisationLogo,
} from '../../api/generated';
import { Monogram } from '../../components/Monogram';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/showToast';
import { IMAGE_RULES } from '../../files/fileRules';
import { FileUpload } from '../../files/FileUpload';
import { useOrganisation } from '../../session/useOrganisation';

export function LogoCard() {
  const { t } = useTranslation('organisation');
  const { id, name, logoUrl } = useOrganisation();
  const path = { organisation_id: id };
  const removal = useMutation({
    mutationFn: () => deleteOrganisationLogo({ path }),
    meta: { invalidates: ['organisations'] },
  });

  return (
    <SectionCard title={t('logo.title')} description={t('logo.description')}>
      <Group justify="space-between">
        <Monogram name={name} imageUrl={logoUrl} shape="rounded" size={72} />
        {logoUrl && (
          <Button
            variant="subtle"
            color="danger"
            loading={removal.isPending}
            onClick={() => removal.mutate()}
          >
            {t('logo.remove')}
          </Button>
        )}
      </Group>
      <FileUpload
        label={t('logo.upload')}
        rules={IMAGE_RULES}
        sendRequest={options => uploadOrganisationLogo({ ...options, path })}
        invalidates={['organisations']}
        onSuccess={() => showSuccessToast(t('logo.saved'))}
      />
    </SectionCard>
  );
}
