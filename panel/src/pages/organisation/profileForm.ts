import { z } from 'zod';
import { zOrganisationCreate } from '../../api/generated/zod.gen';
import { cityFieldSchema } from '../../forms/citySchema';
import { optionalUrlSchema } from '../../forms/urlSchema';

const { name, type, description } = zOrganisationCreate.shape;

export const profileSchema = z.object({
  name: z.string().trim().pipe(name),
  type,
  city: cityFieldSchema.transform(city => city.id),
  description,
  websiteUrl: optionalUrlSchema,
});

export type ProfileValues = z.input<typeof profileSchema>;
export type ProfileBody = z.output<typeof profileSchema>;
