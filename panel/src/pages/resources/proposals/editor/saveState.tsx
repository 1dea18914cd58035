import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import {
  Check,
  CircleAlert,
  CloudOff,
  CloudUpload,
  GitMerge,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { StatusTag } from '../../../../components/StatusTag';
import { useDraft } from '../draft/useDraft';

const APPEARANCES = {
  saved: { tone: 'success', icon: Check },
  saving: { tone: 'neutral', icon: CloudUpload },
  local: { tone: 'warning', icon: CloudOff },
  conflict: { tone: 'warning', icon: GitMerge },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

function useSaveState(): keyof typeof APPEARANCES {
  const { draft, isSaved, saveError, isStoredLocally } = useDraft();
  if (draft.conflicts.length > 0) {
    return 'conflict';
  }
  if (!saveError) {
    return isSaved ? 'saved' : 'saving';
  }
  const isUnreachable =
    saveError.code === 'offline' || saveError.code === 'timeout';
  return isUnreachable && isStoredLocally ? 'local' : 'failed';
}

export function SaveStateTag() {
  const { t } = useTranslation('proposals');
  const saveState = useSaveState();

  return (
    <span role="status">
      <StatusTag {...APPEARANCES[saveState]}>
        {t(`saveStates.${saveState}`)}
      </StatusTag>
    </span>
  );
}

export function SaveErrorBanner() {
  const { t } = useTranslation('proposals');
  const getErrorMessage = useErrorMessage();
  const { saveError } = useDraft();

  if (useSaveState() !== 'failed') {
    return null;
  }
  return (
    <ErrorBanner title={t('saveFailed')}>
      {saveError?.code === 'validation_failed'
        ? t('tooLong')
        : getErrorMessage(saveError)}
    </ErrorBanner>
  );
}
