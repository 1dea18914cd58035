import { Checkbox, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  sendEventAnnouncement,
  sendListingAnnouncement,
} from '../../api/generated';
import {
  zAnnouncementCreate,
  zRecipientGroup,
} from '../../api/generated/zod.gen';
import { FormDialog } from '../../forms/FormDialog';
import { TextAreaField } from '../../forms/TextAreaField';
import { useApiForm } from '../../forms/useApiForm';
import { useFieldProps } from '../../forms/useFieldProps';
import { useNewItemId } from '../../forms/useNewItemId';
import { useFormatters } from '../../i18n/useFormatters';
import {
  getKind,
  isListing,
  type Opportunity,
} from '../opportunities/opportunity';
import { showSuccessToast } from '../showToast';
import { listRecipientOptions } from './recipientGroups';

export function AnnouncementDialog({
  opportunity,
  onClose,
}: {
  opportunity: Opportunity;
  onClose: () => void;
}) {
  const { t } = useTranslation('announcements');
  const { formatNumber } = useFormatters();
  const id = useNewItemId();
  const options = listRecipientOptions(opportunity);
  const form = useApiForm({
    schema: zAnnouncementCreate.extend({
      groups: z.array(zRecipientGroup).min(1, t('noGroup')),
    }),
    defaultValues: {
      id,
      body: '',
      groups: options
        .filter(option => option.isDefault)
        .map(option => option.group),
    },
    sendRequest: body =>
      isListing(opportunity)
        ? sendListingAnnouncement({
            path: { listing_id: opportunity.id },
            body,
          })
        : sendEventAnnouncement({ path: { event_id: opportunity.id }, body }),
    invalidates: ['announcements'],
    onSuccess({ data }) {
      showSuccessToast(t('sentTo', { count: data.recipientCount }));
      onClose();
    },
  });
  const groupFieldProps = useFieldProps(form.control, 'groups');

  return (
    <FormDialog
      form={form}
      title={t(`compose.${getKind(opportunity)}`)}
      description={t('description')}
      submitLabel={t('send')}
      onClose={onClose}
    >
      <Checkbox.Group label={t('recipients')} {...groupFieldProps}>
        <Group gap="0.75rem 1.25rem" py={6}>
          {options.map(({ group, count }) => {
            const name = t(`groups.${group}`);
            const label =
              count === undefined ? name : `${name} (${formatNumber(count)})`;
            return <Checkbox key={group} value={group} label={label} />;
          })}
        </Group>
      </Checkbox.Group>
      <TextAreaField
        control={form.control}
        name="body"
        label={t('body')}
        description={t('bodyHint', {
          limit: zAnnouncementCreate.shape.body.maxLength,
        })}
        data-autofocus
      />
    </FormDialog>
  );
}
