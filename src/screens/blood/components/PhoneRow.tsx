import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatPhone } from '../phoneNumbers';

interface PhoneRowProps {
  /** In E.164. */
  phone: string;
  action?: ReactNode;
}

export function PhoneRow({ phone, action }: PhoneRowProps) {
  const { t } = useTranslation('blood');
  const { formatLeftToRight } = useFormatters();

  return (
    <ListRow
      icon={Phone}
      tone="danger"
      title={formatLeftToRight(formatPhone(phone))}
      subtitle={t('detail.phonePrivacy')}
      action={action}
    />
  );
}
