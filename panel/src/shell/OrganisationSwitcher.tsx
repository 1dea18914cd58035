import { Indicator, Menu, Text, UnstyledButton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Check, ChevronsUpDown, MailOpen, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { ManagedOrganisationResponse } from '../api/generated';
import { listReceivedInvitationsOptions } from '../api/generated/@tanstack/react-query.gen';
import { Monogram } from '../components/Monogram';
import { NameCell } from '../components/NameCell';
import { StatusTag } from '../components/StatusTag';
import { getOrganisationPath } from '../session/useOrganisation';
import { useSession } from '../session/useSession';
import classes from './shell.module.css';

export function OrganisationSwitcher({
  selectedOrganisation,
}: {
  selectedOrganisation?: ManagedOrganisationResponse;
}) {
  const { t } = useTranslation(['shell', 'common']);
  const { organisations } = useSession();
  const invitationCount =
    useQuery(listReceivedInvitationsOptions()).data?.items.length ?? 0;

  return (
    <Menu position="bottom-start" width={300}>
      <Indicator disabled={invitationCount === 0} offset={4}>
        <Menu.Target>
          <UnstyledButton
            className={classes.switcher}
            title={t('switcher.label')}
          >
            {selectedOrganisation && (
              <Monogram
                name={selectedOrganisation.name}
                imageUrl={selectedOrganisation.logoUrl}
                shape="rounded"
              />
            )}
            <Text fz={13} fw={600} lh={1.3} flex={1} lineClamp={2}>
              <bdi>{selectedOrganisation?.name ?? t('switcher.empty')}</bdi>
            </Text>
            <ChevronsUpDown size={16} />
          </UnstyledButton>
        </Menu.Target>
      </Indicator>
      <Menu.Dropdown className={classes.switcherMenu}>
        {organisations.map(({ id, name, logoUrl, type }) => (
          <Menu.Item
            key={id}
            component={Link}
            to={getOrganisationPath(id)}
            rightSection={id === selectedOrganisation?.id && <Check />}
          >
            <NameCell
              name={name}
              imageUrl={logoUrl}
              shape="rounded"
              caption={t(`common:organisationTypes.${type}`)}
            />
          </Menu.Item>
        ))}
        {organisations.length > 0 && <Menu.Divider />}
        <Menu.Item
          component={Link}
          to="/invitations"
          leftSection={<MailOpen />}
          rightSection={
            invitationCount > 0 && (
              <StatusTag tone="brand">{invitationCount}</StatusTag>
            )
          }
        >
          {t('switcher.invitations')}
        </Menu.Item>
        <Menu.Item component={Link} to="/register" leftSection={<Plus />}>
          {t('switcher.register')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
