import { Select, SimpleGrid, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { zProposalContent } from '../../../../api/generated/zod.gen';
import { useDraft } from '../draft/useDraft';
import { useGrantOptions } from '../useGrantOptions';
import { ProseField } from './ProseField';
import { useLengthError } from './useLengthError';

export function SummaryFields() {
  const { t } = useTranslation('proposals');
  const { proposal, content, updateContent } = useDraft();

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('fields.title')}
          lang={proposal.language}
          value={content.title}
          error={useLengthError(content.title, zProposalContent.shape.title)}
          onChange={event =>
            updateContent({ title: event.currentTarget.value })
          }
        />
        <Select
          label={t('grant.label')}
          placeholder={t('grant.none')}
          nothingFoundMessage={t('grant.hint')}
          data={useGrantOptions(proposal.grant)}
          value={content.grantId}
          onChange={grantId => updateContent({ grantId })}
        />
      </SimpleGrid>
      <ProseField name="summary" />
    </>
  );
}
