import { Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { registerOrganisation, updateOrganisation } from '../../api/generated';
import { PageHeader } from '../../components/PageHeader';
import { SplitLayout } from '../../components/SplitLayout';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useItemSaver } from '../../forms/useItemSaver';
import { getOrganisationPath } from '../../session/useOrganisation';
import { useSession } from '../../session/useSession';
import { ProfileFields } from './ProfileFields';
import { profileSchema } from './profileForm';
import { VerificationCard } from './VerificationCard';

export function RegisterPage() {
  const { t } = useTranslation('organisation');
  const { user } = useSession();
  const navigate = useNavigate();
  const saveItem = useItemSaver();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: {
      name: '',
      type: 'ngo',
      city: user.cityDetails,
      description: '',
      websiteUrl: '',
    },
    sendRequest: body =>
      saveItem({
        sendCreate: id => registerOrganisation({ body: { ...body, id } }),
        sendUpdate: id =>
          updateOrganisation({ path: { organisation_id: id }, body }),
      }),
    invalidates: ['organisations'],
    onSuccess: id => navigate(getOrganisationPath(id), { replace: true }),
  });

  return (
    <>
      <PageHeader
        title={t('register.title')}
        description={t('register.description')}
      />
      <SplitLayout aside={<VerificationCard />}>
        <Paper withBorder p="lg">
          <Form
            form={form}
            submitLabel={t('register.submit')}
            onCancel={() => navigate('/')}
          >
            <ProfileFields control={form.control} />
          </Form>
        </Paper>
      </SplitLayout>
    </>
  );
}
