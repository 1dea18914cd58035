import { Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { registerOrganisation } from '../../api/generated';
import { PageHeader } from '../../components/PageHeader';
import { SplitLayout } from '../../components/SplitLayout';
import { Form } from '../../forms/Form';
import { useApiForm } from '../../forms/useApiForm';
import { useNewItemId } from '../../forms/useNewItemId';
import { getOrganisationPath } from '../../session/useOrganisation';
import { useSession } from '../../session/useSession';
import { ProfileFields } from './ProfileFields';
import { profileSchema } from './profileForm';
import { VerificationCard } from './VerificationCard';

export function RegisterPage() {
  const { t } = useTranslation('organisation');
  const { user } = useSession();
  const navigate = useNavigate();
  const id = useNewItemId();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: {
      name: '',
      type: 'ngo',
      city: user.cityDetails,
      description: '',
      websiteUrl: '',
    },
    sendRequest: body => registerOrganisation({ body: { ...body, id } }),
    invalidates: ['organisations'],
    onSuccess: () => navigate(getOrganisationPath(id), { replace: true }),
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
