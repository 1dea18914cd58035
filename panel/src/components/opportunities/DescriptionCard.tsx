import { Image } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../SectionCard';
import { UserText } from '../UserText';
import type { Opportunity } from './opportunity';

export function DescriptionCard({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');

  return (
    <SectionCard title={t('fields.description')}>
      {opportunity.coverUrl && (
        <Image
          src={opportunity.coverUrl}
          alt=""
          radius="md"
          mah={240}
          flex="none"
        />
      )}
      <UserText
        text={opportunity.description || t('noDescription')}
        collapsedLineCount={10}
      />
    </SectionCard>
  );
}
