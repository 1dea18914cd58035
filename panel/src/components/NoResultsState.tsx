import { Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of a search or filter. */
export function NoResultsState() {
  const { t } = useTranslation('components');
  return (
    <div role="status">
      <EmptyState
        icon={Search}
        title={t('noResults.title')}
        message={t('noResults.message')}
      />
    </div>
  );
}
