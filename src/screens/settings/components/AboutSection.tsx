import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { useOpenLink } from '../../../components/useOpenLink';

const WEBSITE_PAGES = [
  { page: 'support', icon: LifeBuoy },
  { page: 'privacy', icon: ShieldCheck },
  { page: 'terms', icon: FileText },
] as const;

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { openWebsitePage } = useOpenLink();

  return (
    <>
      <SectionHeader title={t('sections.about')} />
      <GroupedCard>
        {WEBSITE_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`about.${page}`)}
            trailing={<ThemedIcon icon={ExternalLink} color="caption" />}
            onPress={() => openWebsitePage(page)}
          />
        ))}
      </GroupedCard>
    </>
  );
}
