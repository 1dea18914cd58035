import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { BadgeCheck, BadgeX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type OrganisationResponse,
  unverifyOrganisation,
  verifyOrganisation,
} from '../../api/generated';
import { openConfirmDialog } from '../../components/confirmDialog';

export function VerificationButton({
  organisation,
}: {
  organisation: OrganisationResponse;
}) {
  const { t } = useTranslation('admin');
  const { id, name, verified } = organisation;
  const actionKey = verified ? 'unverify' : 'verify';
  const sendVerification = verified ? unverifyOrganisation : verifyOrganisation;

  function confirmChange(): void {
    openConfirmDialog({
      icon: verified ? BadgeX : BadgeCheck,
      title: t(`${actionKey}.title`, { name: isolateText(name) }),
      message: t(`${actionKey}.message`),
      confirmLabel: t(`${actionKey}.action`),
      isDestructive: verified,
      sendRequest: () => sendVerification({ path: { organisation_id: id } }),
      invalidates: ['organisations'],
      successMessage: t(`${actionKey}.done`),
    });
  }

  return (
    <Button
      size="xs"
      miw="max-content"
      variant={verified ? 'default' : 'light'}
      onClick={confirmChange}
    >
      {t(`${actionKey}.action`)}
    </Button>
  );
}
