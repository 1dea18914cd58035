import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { useOrganisation } from '../../../session/useOrganisation';
import { ViewTabs } from '../ViewTabs';
import { GrantDialog } from './GrantDialog';
import { GrantDirectory } from './GrantDirectory';
import { GrantTracker } from './GrantTracker';

const VIEWS = ['directory', 'tracker'] as const;

export function GrantsPage() {
  const { t } = useTranslation(['grants', 'shell']);
  const organisation = useOrganisation();
  const [view, setView] = useUrlFilter(VIEWS, 'view');
  const [isAdding, addDialog] = useDisclosure();

  return (
    <>
      <PageHeader
        title={t('shell:pages.grants')}
        description={t('introduction')}
        actions={
          <Button
            variant="default"
            leftSection={<Plus />}
            onClick={addDialog.open}
          >
            {t('form.addPrivate')}
          </Button>
        }
      />
      <ViewTabs
        views={VIEWS}
        value={view}
        onChange={setView}
        getLabel={name => t(`views.${name}`)}
      >
        {view === 'directory' ? (
          <GrantDirectory />
        ) : (
          <GrantTracker onBrowse={() => setView('directory')} />
        )}
      </ViewTabs>
      {isAdding && (
        <GrantDialog
          organisationId={organisation.id}
          onSaved={() => setView('tracker')}
          onClose={addDialog.close}
        />
      )}
    </>
  );
}
