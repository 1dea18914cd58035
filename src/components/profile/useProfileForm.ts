import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Skill } from '../../api/generated';
import { updateMeMutation } from '../../api/generated/@tanstack/react-query.gen';
import {
  zCityResponse,
  zUpdateProfileRequest,
} from '../../api/generated/zod.gen';
import { useCurrentUser } from '../../auth/useCurrentUser';

function createProfileSchema(t: TFunction<'pickers'>) {
  const serverNameSchema = zUpdateProfileRequest.shape.displayName;

  return z.object({
    displayName: z
      .string()
      .overwrite(name => name.replace(/\s+/g, ' ').trim())
      .min(1, t('profile.nameRequired'))
      .refine(
        name => serverNameSchema.safeParse(name).success,
        t('profile.nameTooLong'),
      ),
    city: zCityResponse
      .nullable()
      .refine(city => city !== null, t('profile.cityRequired')),
    // Not `zSkill`: the profile can have a skill that this release does not know.
    skills: z.custom<Skill[]>(),
  });
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The state behind `ProfileFields`, initialised from the signed-in user. */
export function useProfileForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation('pickers');
  const user = useCurrentUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: {
      displayName: user.displayName,
      city: user.cityDetails,
      skills: user.skills,
    },
  });
  const profileMutation = useMutation({
    ...updateMeMutation(),
    meta: { invalidates: ['me', 'listings', 'events', 'blood', 'impact'] },
    onSuccess: onSaved,
  });
  const saveProfile = handleSubmit(({ displayName, city, skills }) =>
    profileMutation.mutate({ body: { displayName, city: city.id, skills } }),
  );

  return { control, saveProfile, isSaving: profileMutation.isPending };
}
