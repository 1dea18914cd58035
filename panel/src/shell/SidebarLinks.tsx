import { Stack, Text, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import type { ManagedOrganisationResponse } from '../api/generated';
import { getOrganisationPath } from '../session/useOrganisation';
import classes from './shell.module.css';
import type { SidebarSection } from './sidebarItems';

interface SidebarLinksProps {
  section: SidebarSection;
  /** Omitted for the administrator's pages. */
  organisation?: ManagedOrganisationResponse;
}

export function SidebarLinks({ section, organisation }: SidebarLinksProps) {
  const { t } = useTranslation('shell');
  const items = section.items.filter(
    item =>
      item.organisationTypes?.some(type => type === organisation?.type) ?? true,
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <Stack gap={2}>
      {section.titleKey && (
        <Text size="xs" c="dimmed" px="sm" pb={4}>
          {t(`sections.${section.titleKey}`)}
        </Text>
      )}
      {items.map(({ path, labelKey, icon: Icon }) => (
        <UnstyledButton
          key={path}
          component={NavLink}
          to={
            organisation
              ? getOrganisationPath(organisation.id, path)
              : `/admin/${path}`
          }
          className={classes.link}
        >
          <Icon />
          {t(`pages.${labelKey}`)}
        </UnstyledButton>
      ))}
    </Stack>
  );
}
