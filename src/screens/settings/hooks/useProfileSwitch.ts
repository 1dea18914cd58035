import { useMutation } from '@tanstack/react-query';
import { updateMeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '../../../auth/useCurrentUser';

/** Return the `SwitchRow` props for a profile field. The switch moves at once, and back on failure. */
export function useProfileSwitch(
  field: 'healthConsent' | 'showOnLeaderboards',
) {
  const savedValue = useCurrentUser()[field];
  const { mutate, isPending, variables } = useMutation({
    ...updateMeMutation(),
    // Sends quick successive changes in order.
    scope: { id: field },
    meta: { invalidates: ['me', 'impact', 'blood'] },
  });

  return {
    requiresNetwork: true,
    value: isPending ? Boolean(variables.body[field]) : savedValue,
    onValueChange: (value: boolean) => mutate({ body: { [field]: value } }),
  };
}
