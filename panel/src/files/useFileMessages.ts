import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useLanguage } from '@damla/common/useLanguage';
import { useTranslation } from 'react-i18next';
import {
  type FileRefusal,
  type FileRules,
  getUploadRefusal,
} from './fileRules';

/** Texts that name the formats and the size limit of `rules`. */
export function useFileMessages({ extensions, maxMegabytes }: FileRules) {
  const { t } = useTranslation('components');
  const getErrorMessage = useErrorMessage();
  const formats = new Intl.ListFormat(useLanguage(), {
    type: 'disjunction',
  }).format(extensions.map(extension => extension.toUpperCase()));

  function getRefusalMessage(refusal: FileRefusal): string {
    return t(`files.${refusal}`, { formats, maxMegabytes });
  }

  function getUploadErrorMessage(error: unknown): string {
    const refusal = getUploadRefusal(error);
    return refusal ? getRefusalMessage(refusal) : getErrorMessage(error);
  }

  return {
    hint: t('files.hint', { formats, maxMegabytes }),
    getRefusalMessage,
    getUploadErrorMessage,
  };
}
