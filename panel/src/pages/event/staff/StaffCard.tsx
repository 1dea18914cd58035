import { usePaginatedQuery } from '@damla/common/api/usePaginatedQuery';
import { isolateText } from '@damla/common/bidi';
import { Button } from '@mantine/core';
import { UserMinus, UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  type EventStaffResponse,
  removeEventStaff,
} from '../../../api/generated';
import { listEventStaffInfiniteOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { ActionMenu } from '../../../components/ActionMenu';
import { createConfirmedAction } from '../../../components/confirmDialog';
import { NameCell } from '../../../components/NameCell';
import { PaginatedRows } from '../../../components/PaginatedRows';
import { SectionCard } from '../../../components/SectionCard';
import { useLazyDialog } from '../../../forms/useLazyDialog';

function StaffRow({
  eventId,
  staff,
}: {
  eventId: string;
  staff: EventStaffResponse;
}) {
  const { t } = useTranslation('eventDay');
  const name = staff.displayName ?? staff.email ?? '';
  const removeAction = createConfirmedAction({
    icon: UserMinus,
    title: t('staff.remove.title'),
    message: t('staff.remove.message', { name: isolateText(name) }),
    confirmLabel: t('staff.remove.action'),
    isDestructive: true,
    sendRequest: () =>
      removeEventStaff({ path: { event_id: eventId, staff_id: staff.id } }),
    invalidates: ['events'],
    successMessage: t('staff.remove.done'),
  });

  return (
    <>
      <NameCell name={name} />
      <ActionMenu itemName={name} actions={[removeAction]} />
    </>
  );
}

export function StaffCard({ eventId }: { eventId: string }) {
  const { t } = useTranslation('eventDay');
  const { Dialog, open, close } = useLazyDialog(
    async () => (await import('./StaffDialog')).StaffDialog,
  );
  const staffQuery = usePaginatedQuery(
    listEventStaffInfiniteOptions({ path: { event_id: eventId } }),
  );

  return (
    <SectionCard title={t('staff.title')} description={t('staff.description')}>
      <PaginatedRows query={staffQuery}>
        {staff => <StaffRow eventId={eventId} staff={staff} />}
      </PaginatedRows>
      <Button variant="light" leftSection={<UserPlus />} onClick={open}>
        {t('staff.add')}
      </Button>
      {Dialog && <Dialog eventId={eventId} onClose={close} />}
    </SectionCard>
  );
}
