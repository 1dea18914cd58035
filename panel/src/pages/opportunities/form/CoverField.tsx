import { Button, Image } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../../components/SectionCard';
import { FilePicker } from '../../../files/FilePicker';
import { IMAGE_RULES } from '../../../files/fileRules';
import { useFileMessages } from '../../../files/useFileMessages';
import type { OpportunityControl } from './opportunitySchema';

function usePreviewUrl(cover: File | string | null): string | null {
  const [preview, setPreview] = useState<{ file: File; url: string }>();

  useEffect(() => {
    if (cover instanceof File) {
      const url = URL.createObjectURL(cover);
      setPreview({ file: cover, url });
      return () => URL.revokeObjectURL(url);
    }
  }, [cover]);

  if (cover instanceof File) {
    return preview?.file === cover ? preview.url : null;
  }
  return cover;
}

export function CoverField({ control }: { control: OpportunityControl }) {
  const { t } = useTranslation('opportunities');
  const { getRefusalMessage } = useFileMessages(IMAGE_RULES);
  const { field, fieldState } = useController({ control, name: 'cover' });
  const [isUnreadable, setIsUnreadable] = useState(false);
  const previewUrl = usePreviewUrl(field.value);
  const refusal =
    fieldState.error?.type === 'too_large' ? 'tooLarge' : 'wrongType';

  /** The file is uploaded only after publishing, so a corrupt one is refused here first. */
  async function pickCover(file: File): Promise<void> {
    const bitmap = await createImageBitmap(file).catch(() => null);
    setIsUnreadable(!bitmap);
    if (bitmap) {
      bitmap.close();
      field.onChange(file);
    }
  }

  return (
    <SectionCard
      title={t('cover.title')}
      description={previewUrl ? undefined : t('cover.hint')}
      action={
        previewUrl && (
          <Button
            size="compact-sm"
            variant="subtle"
            color="danger"
            onClick={() => field.onChange(null)}
          >
            {t('cover.remove')}
          </Button>
        )
      }
    >
      {previewUrl && (
        <Image
          src={previewUrl}
          alt={t('cover.title')}
          h={150}
          flex="none"
          radius="md"
        />
      )}
      <FilePicker
        label={t('cover.pick')}
        rules={IMAGE_RULES}
        onPick={pickCover}
        error={
          isUnreadable || fieldState.error
            ? getRefusalMessage(refusal)
            : undefined
        }
      />
    </SectionCard>
  );
}
