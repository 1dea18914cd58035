import {
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import { Check, LogOut, Monitor, Moon, Pencil, Sun } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { getAccountName } from '../components/AccountCell';
import { LanguageMenu } from '../components/LanguageMenu';
import { Monogram } from '../components/Monogram';
import { useLazyDialog } from '../forms/useLazyDialog';
import { useSession } from '../session/useSession';
import classes from './shell.module.css';
import { useSignOut } from './useSignOut';

const COLOR_SCHEMES = [
  { scheme: 'auto', icon: Monitor },
  { scheme: 'light', icon: Sun },
  { scheme: 'dark', icon: Moon },
] as const;

export function AccountMenu() {
  const { t } = useTranslation('shell');
  const { user } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const nameEditor = useLazyDialog(
    async () => (await import('./DisplayNameDialog')).DisplayNameDialog,
  );
  const signOut = useSignOut();
  const name = getAccountName(user);

  return (
    <div className={classes.account}>
      <Menu position="top-start" width={240}>
        <Menu.Target>
          <UnstyledButton
            className={classes.link}
            px={6}
            title={t('account.label')}
          >
            <Monogram name={name} />
            <Text fw={500} truncate dir="auto">
              {name}
            </Text>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('account.appearance')}</Menu.Label>
          {COLOR_SCHEMES.map(({ scheme, icon: Icon }) => (
            <Menu.Item
              key={scheme}
              leftSection={<Icon />}
              rightSection={scheme === colorScheme && <Check />}
              aria-current={scheme === colorScheme}
              onClick={() => setColorScheme(scheme)}
            >
              {t(`account.colorSchemes.${scheme}`)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Label>
            <bdi>{user.email}</bdi>
          </Menu.Label>
          <Menu.Item leftSection={<Pencil />} onClick={nameEditor.open}>
            {t('account.editName')}
          </Menu.Item>
          <Menu.Item
            color="danger"
            c="danger"
            leftSection={<LogOut />}
            onClick={signOut}
          >
            {t('account.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      <LanguageMenu />
      {nameEditor.Dialog && <nameEditor.Dialog onClose={nameEditor.close} />}
    </div>
  );
}
