import { useLanguage } from '@damla/common/useLanguage';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ListingResponse } from '../../../api/generated';
import { useServices } from '../../../services';

export interface ListingTranslation {
  /** The translated texts while `status` is `translated`, and the originals otherwise. */
  title: string;
  description: string;
  status:
    | 'unnecessary'
    | 'original'
    | 'translating'
    | 'translated'
    | 'unsupported'
    | 'failed';
  attribution?: string;
  toggleTranslation: () => void;
}

export function useListingTranslation({
  title,
  description,
  language: sourceLanguage,
}: ListingResponse): ListingTranslation {
  const { translation } = useServices();
  const targetLanguage = useLanguage();
  const [isRequested, setIsRequested] = useState(false);
  const request = {
    texts: [title, description],
    sourceLanguage,
    targetLanguage,
  };
  const {
    data: result,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['translation', request],
    queryFn: () => translation.translate(request),
    enabled: isRequested,
    staleTime: Infinity,
    // The device translates without a network.
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  const original = {
    title,
    description,
    toggleTranslation: () => setIsRequested(!isRequested),
  };

  if (sourceLanguage === targetLanguage) {
    return { ...original, status: 'unnecessary' };
  }
  if (!isRequested) {
    return { ...original, status: 'original' };
  }
  if (isError && !isFetching) {
    return {
      ...original,
      status: 'failed',
      toggleTranslation: () => refetch(),
    };
  }
  if (result?.status !== 'translated') {
    return { ...original, status: result?.status ?? 'translating' };
  }
  return {
    ...original,
    status: 'translated',
    title: result.texts[0],
    description: result.texts[1],
    attribution: result.attribution,
  };
}
