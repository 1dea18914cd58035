import { useMutation } from '@tanstack/react-query';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useTranslation } from 'react-i18next';
import type { BloodRequestSummary } from '../../api/generated';
import { respondToBloodRequestMutation } from '../../api/generated/@tanstack/react-query.gen';
import { ActionButton, type ActionButtonProps } from '../ActionButton';
import { useIsIncompatible } from './useIsIncompatible';

interface OfferHelpButtonProps extends Pick<ActionButtonProps, 'size'> {
  request: BloodRequestSummary;
  onOffered?: (requestId: string) => void;
}

export function OfferHelpButton({
  request,
  size,
  onOffered,
}: OfferHelpButtonProps) {
  const { t } = useTranslation('blood');
  const isIncompatible = useIsIncompatible(request);
  const offer = useMutation({
    ...respondToBloodRequestMutation(),
    meta: { invalidates: ['blood', 'me'] },
    onSuccess: response => onOffered?.(response.requestId),
  });

  return (
    <ActionButton
      label={t('actions.help')}
      icon={HandHeart}
      tone="danger"
      variant={isIncompatible ? 'outline' : 'solid'}
      size={size}
      requiresNetwork
      // A list recycles this button for other requests while one is pending.
      isLoading={
        offer.isPending && offer.variables.path.request_id === request.id
      }
      onPress={() => offer.mutate({ path: { request_id: request.id } })}
    />
  );
}
