import { toIsoInstant } from '@damla/common/timeZones';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { z } from 'zod';
import {
  zBloodRequestCreate,
  zCityResponse,
} from '../../api/generated/zod.gen';
import { parsePhone } from './phoneNumbers';

const MAX_DEADLINE_DAYS = 7;

/** The server's own limits, by field. */
export const serverFields = zBloodRequestCreate.shape;

export function createRequestSchema(t: TFunction<'blood'>) {
  const createLineSchema = (requiredMessage: string) =>
    z
      .string()
      .overwrite(text => text.replace(/\s+/g, ' ').trim())
      .min(1, requiredMessage);

  return z
    .object({
      bloodType: serverFields.bloodType
        .nullable()
        .refine(type => type !== null, t('form.errors.bloodType')),
      units: serverFields.units,
      hospitalName: createLineSchema(t('form.errors.hospitalName')),
      address: createLineSchema(t('form.errors.address')),
      city: zCityResponse
        .nullable()
        .refine(city => city !== null, t('form.errors.city')),
      neededBy: z
        .date()
        .refine(isInFuture, t('form.errors.neededBy'))
        .refine(isWithinMaxDeadline, t('form.errors.neededBy'))
        .nullable()
        .refine(date => date !== null, t('form.errors.neededBy')),
      contactPhone: z.string(),
      note: z.string().trim(),
    })
    .refine(form => parsePhone(form.contactPhone, form.city?.countryCode), {
      path: ['contactPhone'],
      error: t('form.errors.contactPhone'),
    });
}

type RequestSchema = ReturnType<typeof createRequestSchema>;
export type RequestFormInput = z.input<RequestSchema>;
export type RequestDraft = z.output<RequestSchema>;
export type RequestBody = ReturnType<typeof toRequestBody>;

export function toRequestBody({ city, ...draft }: RequestDraft) {
  return {
    ...draft,
    city: city.id,
    neededBy: toIsoInstant(draft.neededBy),
    contactPhone:
      parsePhone(draft.contactPhone, city.countryCode) ?? draft.contactPhone,
  };
}

function isInFuture(date: Date): boolean {
  return moment().isBefore(date);
}

function isWithinMaxDeadline(date: Date): boolean {
  return moment.utc().add(MAX_DEADLINE_DAYS, 'days').isSameOrAfter(date);
}
