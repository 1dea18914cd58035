import { z } from 'zod';

/** People type `example.org`, and the server requires a scheme. */
function normalizeUrl(text: string): string | null {
  if (text === '') {
    return null;
  }
  return text.includes('://') ? text : `https://${text}`;
}

export const urlTextSchema = z.string().trim().transform(normalizeUrl);

export const requiredUrlSchema = urlTextSchema.pipe(z.httpUrl());
export const optionalUrlSchema = urlTextSchema.pipe(z.httpUrl().nullable());
