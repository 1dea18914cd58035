import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import { useServices, type DirectionsDestination } from '../services';
import { showToast } from './showToast';

/** Open the browser or the maps app. A failure is displayed as a toast. */
export function useOpenLink() {
  const { t } = useTranslation('components');
  const { config, links } = useServices();
  const language = useLanguage();

  function openUrl(url: string) {
    links
      .openUrl(url)
      .catch(() =>
        showToast({ tone: 'danger', message: t('error.browserFailed') }),
      );
  }

  function openWebsitePage(page: 'privacy' | 'terms' | 'support') {
    openUrl(`${config.apiUrl}/${page}?lang=${language}`);
  }

  function openDirections(destination: DirectionsDestination) {
    links
      .openDirections(destination)
      .catch(() =>
        showToast({ tone: 'danger', message: t('error.mapsFailed') }),
      );
  }

  return { openUrl, openWebsitePage, openDirections };
}
