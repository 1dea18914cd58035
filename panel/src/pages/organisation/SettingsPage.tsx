import { Fieldset, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { updateOrganisation } from '../../api/generated';
import { NoticeBanner } from '../../components/NoticeBanner';
import { PageHeader } from '../../components/PageHeader';
import { SectionCard } from '../../components/SectionCard';
import { showSuccessToast } from '../../components/showToast';
import { SplitLayout } from '../../components/SplitLayout';
import { StatusTag } from '../../components/StatusTag';
import { getSelectedCity } from '../../forms/citySchema';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useOrganisation } from '../../session/useOrganisation';
import { LogoCard } from './LogoCard';
import { ProfileFields } from './ProfileFields';
import { profileSchema } from './profileForm';
import { VerificationCard } from './VerificationCard';

export function SettingsPage() {
  const { t } = useTranslation(['organisation', 'shell', 'common']);
  const organisation = useOrganisation();
  const { id, name, type, description, websiteUrl, role } = organisation;
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: {
      name,
      type,
      description,
      city: getSelectedCity(organisation),
      websiteUrl: websiteUrl ?? '',
    },
    sendRequest: body =>
      updateOrganisation({ path: { organisation_id: id }, body }),
    invalidates: ['organisations'],
    onSuccess: () => showSuccessToast(t('settings.saved')),
  });
  const fields = (
    <ProfileFields control={form.control} isVerified={organisation.verified} />
  );

  return (
    <>
      <PageHeader
        title={t('shell:pages.settings')}
        description={t('settings.description')}
      />
      <SplitLayout
        aside={
          <>
            {role === 'owner' && <LogoCard />}
            <VerificationCard organisation={organisation} />
          </>
        }
      >
        <SectionCard
          title={t('settings.profile')}
          action={
            <StatusTag tone="brand">
              {t(`common:organisationTypes.${type}`)}
            </StatusTag>
          }
        >
          {role === 'owner' ? (
            <Form form={form}>{fields}</Form>
          ) : (
            <Fieldset variant="unstyled" disabled>
              <Stack gap="lg">
                <NoticeBanner>{t('settings.ownersOnly')}</NoticeBanner>
                {fields}
              </Stack>
            </Fieldset>
          )}
        </SectionCard>
      </SplitLayout>
    </>
  );
}
