import { Box, Burger, Button, Drawer, Group, Stack, Text } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useLocation } from 'react-router';
import { Logo } from '../components/Logo';
import { useSelectedOrganisation } from '../session/useSelectedOrganisation';
import classes from './shell.module.css';
import { Sidebar } from './Sidebar';
import { StatusBanners } from './StatusBanners';

/** The sidebar stays beside the page on a desktop, and is a drawer on a tablet. */
export function SidebarLayout() {
  const { t } = useTranslation(['shell', 'components']);
  const organisation = useSelectedOrganisation();
  const location = useLocation();
  const [isDrawerOpen, { open: openDrawer, close: closeDrawer }] =
    useDisclosure();
  const mainRef = useRef<HTMLDivElement>(null);

  useEffect(closeDrawer, [location, closeDrawer]);
  // As after a page load, the keyboard and screen readers continue from the new page's start.
  useDidUpdate(
    () => mainRef.current?.focus({ preventScroll: true }),
    [location.pathname],
  );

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
      <Drawer.Root
        opened={isDrawerOpen}
        onClose={closeDrawer}
        size={288}
        classNames={{ content: classes.drawer }}
      >
        <Drawer.Overlay />
        <Drawer.Content aria-label={t('menu')} radius={0}>
          <Drawer.CloseButton
            size={44}
            aria-label={t('components:close')}
            className={classes.drawerClose}
          />
          <Sidebar organisation={organisation} />
        </Drawer.Content>
      </Drawer.Root>
      <Stack
        ref={mainRef}
        component="main"
        id="content"
        tabIndex={-1}
        gap="lg"
        className={classes.main}
      >
        <StatusBanners organisation={organisation} />
        <Outlet />
      </Stack>
    </div>
  );
}
