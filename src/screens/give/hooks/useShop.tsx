import { toApiError } from '@damla/common/api/ApiError';
import { invalidateTags } from '@damla/common/api/invalidation';
import { useErrorMessage } from '@damla/common/api/useErrorMessage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createClickMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { showToast } from '../../../components/showToast';
import { useOpenLink } from '../../../components/useOpenLink';
import { NgoPickerSheet } from '../components/NgoPickerSheet';

interface ShopTarget {
  brandId: string;
  productId?: string;
}

export interface ShopFlow {
  openShop: (target: ShopTarget) => void;
  isOpening: boolean;
  /** The screen must render it. */
  ngoPicker: ReactNode;
}

/** Opens a brand's tracked link. Without a chosen NGO, it asks for one and then continues. */
export function useShop(): ShopFlow {
  const { t } = useTranslation('give');
  const queryClient = useQueryClient();
  const { openUrl } = useOpenLink();
  const { chosenNgoId } = useCurrentUser();
  const getErrorMessage = useErrorMessage();
  const [deferredTarget, setDeferredTarget] = useState<ShopTarget>();
  const clickMutation = useMutation({
    ...createClickMutation(),
    meta: { isErrorHandled: true },
    // `meta.invalidates` would delay the browser until these refetches end.
    onSettled: () => {
      invalidateTags(queryClient, ['donations', 'me']);
    },
    onSuccess: ({ url }) => openUrl(url),
  });

  function requestLink(target: ShopTarget) {
    clickMutation.mutate(
      {
        path: { brand_id: target.brandId },
        body: { productId: target.productId },
      },
      {
        onError: error => {
          if (toApiError(error).code === 'ngo_not_chosen') {
            setDeferredTarget(target);
          } else {
            showToast({ tone: 'danger', message: getErrorMessage(error) });
          }
        },
      },
    );
  }

  return {
    openShop: chosenNgoId ? requestLink : setDeferredTarget,
    isOpening: clickMutation.isPending,
    ngoPicker: deferredTarget && (
      <NgoPickerSheet
        message={t('ngo.beforeShopMessage')}
        onChosen={() => requestLink(deferredTarget)}
        onClose={() => setDeferredTarget(undefined)}
      />
    ),
  };
}
