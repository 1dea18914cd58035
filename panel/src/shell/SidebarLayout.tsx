import { Box, Burger, Button, Drawer, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useLocation } from 'react-router';
import { Logo } from '../components/Logo';
import { useSelectedOrganisation } from '../session/useSelectedOrganisation';
import classes from './shell.module.css';
import { Sidebar } from './Sidebar';
import { StatusBanners } from './StatusBanners';

/** The sidebar stays beside the page on a desktop, and is a drawer on a tablet. */
export function SidebarLayout() {
  const { t } = useTranslation('shell');
  const organisation = useSelectedOrganisation();
  const location = useLocation();
  const [isDrawerOpen, { open: openDrawer, close: closeDrawer }] =
    useDisclosure();
  useEffect(closeDrawer, [location, closeDrawer]);

  return (
    <div className={classes.layout}>
      <Button component="a" href="#content" className={classes.skipLink}>
        {t('skipToContent')}
      </Button>
      <Box component="aside" visibleFrom="md" className={classes.aside}>
        <Sidebar organisation={organisation} />
      </Box>
      <Group
        component="header"
        hiddenFrom="md"
        wrap="nowrap"
        gap="xs"
        className={classes.topBar}
      >
        <Burger
          size="sm"
          w={44}
          h={44}
          p={13}
          onClick={openDrawer}
          aria-label={t('menu')}
        />
        <Logo />
        <Text fw={500} ms="auto" pe="sm" truncate>
          <bdi>{organisation?.name}</bdi>
        </Text>
      </Group>
      <Drawer.Root opened={isDrawerOpen} onClose={closeDrawer} size={288}>
        <Drawer.Overlay />
        <Drawer.Content aria-label={t('menu')} radius={0}>
          <Sidebar organisation={organisation} />
        </Drawer.Content>
      </Drawer.Root>
      <Stack component="main" id="content" gap="lg" className={classes.main}>
        <StatusBanners organisation={organisation} />
        <Outlet />
      </Stack>
    </div>
  );
}
