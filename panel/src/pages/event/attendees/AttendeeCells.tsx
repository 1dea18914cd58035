import { isolateText } from '@damla/common/bidi';
import { formatTicketCode } from '@damla/common/ticketCodes';
import { Box, Button, Table } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinAttendee } from '../../../api/generated';
import { ActionMenu } from '../../../components/ActionMenu';
import { NameCell } from '../../../components/NameCell';
import { AttendeeTag } from './AttendeeTag';
import { useAttendeeActions } from './useAttendeeActions';

interface AttendeeCellsProps {
  attendee: CheckinAttendee;
  eventId: string;
  timeZone: string;
}

export const AttendeeCells = memo(
  ({ attendee, eventId, timeZone }: AttendeeCellsProps) => {
    const { t } = useTranslation('eventDay');
    const { menuActions, checkIn, isPending } = useAttendeeActions(
      eventId,
      attendee,
    );
    const { displayName, ticketCode, checkinRequestedAt } = attendee;

    const status = checkinRequestedAt ? (
      <Button
        size="xs"
        variant="light"
        color="warning"
        aria-label={t('request.confirmName', {
          name: isolateText(displayName),
        })}
        loading={isPending}
        onClick={checkIn}
      >
        {t('request.confirm')}
      </Button>
    ) : (
      <AttendeeTag attendee={attendee} timeZone={timeZone} />
    );

    return (
      <>
        <Table.Td>
          <NameCell
            name={displayName}
            caption={checkinRequestedAt && t('request.caption')}
          >
            <Box hiddenFrom="xs" py={4}>
              {status}
            </Box>
          </NameCell>
        </Table.Td>
        <Table.Td visibleFrom="xs" c="neutral" pe={0}>
          <bdi dir="ltr">{formatTicketCode(ticketCode)}</bdi>
        </Table.Td>
        <Table.Td visibleFrom="xs">{status}</Table.Td>
        <Table.Td ps="xs">
          <ActionMenu
            itemName={displayName}
            actions={menuActions}
            isLoading={isPending}
          />
        </Table.Td>
      </>
    );
  },
);
