import { isolateText } from '@damla/common/bidi';
import type { Tone } from '@damla/common/palette';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Bookmark, Check, ChevronDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  GrantStatus,
  type OrganisationGrantResponse,
  trackGrant,
  untrackGrant,
} from '../../../api/generated';
import { showSuccessToast } from '../../../components/showToast';
import { useOrganisationParameter } from '../../../session/useOrganisation';

const STATUS_TONES: Record<GrantStatus, Tone> = {
  saved: 'brand',
  drafting: 'warning',
  submitted: 'brand',
  awarded: 'success',
  declined: 'neutral',
};

/** A Save button, which becomes the status menu once the grant is tracked. */
export function TrackingMenu({
  grant,
  size,
}: {
  grant: OrganisationGrantResponse;
  size?: 'xs';
}) {
  const { t } = useTranslation('grants');
  const path = { ...useOrganisationParameter(), grant_id: grant.id };
  const { mutate: setStatus, isPending } = useMutation({
    mutationFn: (status: GrantStatus | null) =>
      status ? trackGrant({ path, body: { status } }) : untrackGrant({ path }),
    meta: { invalidates: ['grants'] },
    onSuccess: (_response, status) =>
      showSuccessToast(
        status
          ? t('tracking.moved', { status: t(`statuses.${status}`) })
          : t('tracking.removed'),
      ),
  });

  if (!grant.status) {
    return (
      <Button
        size={size}
        variant="default"
        leftSection={<Bookmark />}
        loading={isPending}
        onClick={() => setStatus('saved')}
      >
        {t('tracking.save')}
      </Button>
    );
  }
  const statusLabel = t(`statuses.${grant.status}`);
  return (
    <Menu>
      <Menu.Target>
        <Button
          size={size}
          variant="light"
          color={STATUS_TONES[grant.status]}
          rightSection={<ChevronDown />}
          loading={isPending}
          aria-label={t('tracking.menu', {
            status: statusLabel,
            name: isolateText(grant.title),
          })}
        >
          {statusLabel}
        </Button>
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {Object.values(GrantStatus).map(status => (
          <Menu.Item
            key={status}
            aria-current={status === grant.status}
            rightSection={status === grant.status && <Check />}
            onClick={() => setStatus(status)}
          >
            {t(`statuses.${status}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item c="danger" onClick={() => setStatus(null)}>
          {t('tracking.remove')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
