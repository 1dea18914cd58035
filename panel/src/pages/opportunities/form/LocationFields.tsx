import { isolateLeftToRight } from '@damla/common/bidi';
import { SimpleGrid } from '@mantine/core';
import { LocateFixed } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/SectionCard';
import { CityField } from '../../../forms/CityField';
import { TextField } from '../../../forms/TextField';
import { formatCoordinates, parseCoordinates } from './coordinates';
import type { OpportunityControl } from './opportunitySchema';

export function LocationFields({ control }: { control: OpportunityControl }) {
  const { t } = useTranslation('opportunities');
  const coordinates = parseCoordinates(useWatch({ control, name: 'position' }));
  const positionHint = coordinates
    ? t('fields.positionFound', {
        coordinates: isolateLeftToRight(formatCoordinates(coordinates)),
      })
    : t('fields.positionHint');

  return (
    <SectionCard title={t('sections.location')}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <CityField control={control} name="city" />
        <TextField
          control={control}
          name="address"
          label={t('fields.address')}
        />
      </SimpleGrid>
      <TextField
        control={control}
        name="position"
        label={t('fields.position')}
        description={positionHint}
        leftSection={<LocateFixed />}
        autoComplete="off"
      />
    </SectionCard>
  );
}
