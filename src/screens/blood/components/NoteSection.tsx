import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../../components/ThemedText';
import { DetailSection } from './DetailSection';

export function NoteSection({ note }: { note: string }) {
  const { t } = useTranslation('blood');

  return note ? (
    <DetailSection title={t('detail.note')}>
      <ThemedText color="secondary" selectable>
        {note}
      </ThemedText>
    </DetailSection>
  ) : null;
}
