import { useMutation, useQuery } from '@tanstack/react-query';
import type { AlertPreferencesUpdate } from '../../api/generated';
import {
  getAlertPreferencesOptions,
  updateAlertPreferencesMutation,
} from '../../api/generated/@tanstack/react-query.gen';

/** The scope sends quick successive changes in order. */
export const ALERT_MUTATION_OPTIONS = {
  scope: { id: 'alerts' },
  meta: { invalidates: ['alerts', 'notifications'] },
};

/** `preferences` includes a change while it is being saved, and reverts if saving fails. */
export function useAlertPreferences() {
  const { data } = useQuery(getAlertPreferencesOptions());
  const update = useMutation({
    ...updateAlertPreferencesMutation(),
    ...ALERT_MUTATION_OPTIONS,
  });

  return {
    preferences: { ...data, ...(update.isPending && update.variables.body) },
    updatePreferences: (body: AlertPreferencesUpdate) =>
      update.mutate({ body }),
  };
}
