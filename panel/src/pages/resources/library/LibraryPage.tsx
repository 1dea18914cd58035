import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../../components/PageHeader';
import { useUrlFilter } from '../../../components/useUrlFilter';
import { ViewTabs } from '../ViewTabs';
import { DocumentsView } from './DocumentsView';
import { FiguresView } from './FiguresView';
import { LIBRARY_VIEWS } from './libraryViews';
import { PlatformView } from './PlatformView';

export function LibraryPage() {
  const { t } = useTranslation(['library', 'shell']);
  const [view, setView] = useUrlFilter(LIBRARY_VIEWS, 'view');

  return (
    <>
      <PageHeader
        title={t('shell:pages.library')}
        description={t('introduction')}
      />
      <ViewTabs
        views={LIBRARY_VIEWS}
        value={view}
        onChange={setView}
        getLabel={name => t(`views.${name}`)}
      >
        {view === 'figures' && <FiguresView />}
        {view === 'platform' && <PlatformView />}
        {view === 'documents' && <DocumentsView />}
      </ViewTabs>
    </>
  );
}
