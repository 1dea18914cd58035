import { Box, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { ManagedOrganisationResponse } from '../api/generated';
import { Logo } from '../components/Logo';
import { useSession } from '../session/useSession';
import { AccountMenu } from './AccountMenu';
import { OrganisationSwitcher } from './OrganisationSwitcher';
import {
  ADMIN_SECTION,
  ORGANISATION_SECTIONS,
  SETTINGS_SECTION,
} from './sidebarItems';
import { SidebarLinks } from './SidebarLinks';

export function Sidebar({
  organisation,
}: {
  organisation?: ManagedOrganisationResponse;
}) {
  const { t } = useTranslation('shell');
  const { user } = useSession();

  return (
    <Stack
      component="nav"
      aria-label={t('menu')}
      mih="100%"
      px={14}
      pt="lg"
      gap="sm"
    >
      <Box px={6}>
        <Logo />
      </Box>
      <OrganisationSwitcher selectedOrganisation={organisation} />
      {organisation &&
        ORGANISATION_SECTIONS.map((section, index) => (
          <SidebarLinks
            key={index}
            section={section}
            organisation={organisation}
          />
        ))}
      {user.isAdmin && <SidebarLinks section={ADMIN_SECTION} />}
      <Box mt="auto">
        {organisation && (
          <SidebarLinks
            section={SETTINGS_SECTION}
            organisation={organisation}
          />
        )}
      </Box>
      <AccountMenu />
    </Stack>
  );
}
