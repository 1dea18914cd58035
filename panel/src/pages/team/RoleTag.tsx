import { useTranslation } from 'react-i18next';
import type { MemberRole } from '../../api/generated';
import { StatusTag } from '../../components/StatusTag';

export function RoleTag({ role }: { role: MemberRole }) {
  const { t } = useTranslation('team');
  return (
    <StatusTag tone={role === 'owner' ? 'brand' : 'neutral'}>
      {t(`roles.${role}.title`)}
    </StatusTag>
  );
}
