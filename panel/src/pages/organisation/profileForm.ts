import { z } from 'zod';
import { zOrganisationCreate } from '../../api/generated/zod.gen';
import { cityFieldSchema } from '../../forms/citySchema';

const { name, type, description } = zOrganisationCreate.shape;

/** People type `example.org`, and the server requires a scheme. */
function normalizeWebsiteUrl(text: string): string | null {
  if (text === '') {
    return null;
  }
  return text.includes('://') ? text : `https://${text}`;
}

export const profileSchema = z.object({
  name: z.string().trim().pipe(name),
  type,
  city: cityFieldSchema.transform(city => city.id),
  description,
  websiteUrl: z
    .string()
    .trim()
    .transform(normalizeWebsiteUrl)
    .pipe(z.httpUrl().nullable()),
});

export type ProfileValues = z.input<typeof profileSchema>;
export type ProfileBody = z.output<typeof profileSchema>;
