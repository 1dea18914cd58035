import { useTranslation } from 'react-i18next';
import { TextLink } from '../../../components/TextLink';
import { useOpenLink } from '../../../components/useOpenLink';

const LEGAL_PAGES = ['privacy', 'terms'] as const;

export function LegalLinks() {
  const { t } = useTranslation('onboarding');
  const { openWebsitePage } = useOpenLink();

  return LEGAL_PAGES.map(page => (
    <TextLink
      key={page}
      role="link"
      color="secondary"
      label={t(`intro.${page}`)}
      onPress={() => openWebsitePage(page)}
    />
  ));
}
