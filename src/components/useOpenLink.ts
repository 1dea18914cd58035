import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useLanguage } from '@damla/common/useLanguage';
import { useServices } from '../services';
import { showToast } from './showToast';

/** Open pages in the browser. A failure is displayed as a toast. */
export function useOpenLink() {
  const { config, links } = useServices();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();

  function openUrl(url: string) {
    links
      .openUrl(url)
      .catch(error =>
        showToast({ tone: 'danger', message: getErrorMessage(error) }),
      );
  }

  function openWebsitePage(page: 'privacy' | 'terms' | 'support') {
    openUrl(`${config.apiUrl}/${page}?lang=${language}`);
  }

  return { openUrl, openWebsitePage };
}
