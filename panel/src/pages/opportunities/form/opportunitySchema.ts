import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  zCategory,
  zEventCreate,
  zLanguage,
  zListingCreate,
} from '../../../api/generated/zod.gen';
import type { OpportunityKind } from '../../../components/opportunities/opportunity';
import { cityFieldSchema } from '../../../forms/citySchema';
import {
  createNumberTextSchema,
  timeTextSchema,
} from '../../../forms/validation';
import { parseCoordinates } from './coordinates';
import { isSkippedTime } from './schedule';

const listingRules = zListingCreate.shape;
const eventRules = zEventCreate.shape;
const trimmedText = z.string().trim();
const requiredDate = z.string().nullable().pipe(z.iso.date());

function createFieldsSchema(
  kind: OpportunityKind,
  t: TFunction<'opportunities'>,
) {
  const isListingForm = kind === 'listings';
  return z.object({
    title: trimmedText.pipe(listingRules.title),
    description: trimmedText.pipe(
      isListingForm
        ? listingRules.description
        : eventRules.description.unwrap().unwrap(),
    ),
    category: zCategory,
    language: zLanguage,
    // A picked file, or the URL of the stored photo.
    cover: z.custom<File | string | null>(),
    city: cityFieldSchema,
    address: trimmedText.pipe(listingRules.address),
    position: trimmedText.refine(
      text => text === '' || parseCoordinates(text) !== null,
      t('errors.position'),
    ),
    startDate: requiredDate,
    startTime: timeTextSchema,
    endDate: requiredDate,
    endTime: timeTextSchema,
    weekCount: z.string().transform(Number),
    capacity: createNumberTextSchema(
      isListingForm ? listingRules.slots : eventRules.capacity,
    ),
    points: createNumberTextSchema(listingRules.points),
    hours: createNumberTextSchema(listingRules.hours.unwrap()),
    skills: listingRules.skills,
    eventId: z.string().nullable(),
  });
}

/** Validates the form, and splits it into the request's `fields` and what is sent separately. */
export function createOpportunitySchema(
  kind: OpportunityKind,
  t: TFunction<'opportunities'>,
) {
  return createFieldsSchema(kind, t).transform((values, context) => {
    const {
      city,
      position,
      startDate,
      startTime,
      endDate,
      endTime,
      weekCount,
      cover,
      ...fields
    } = values;
    const schedule = {
      start: { date: startDate, time: startTime },
      end: { date: endDate, time: endTime },
      timeZone: city.timeZone,
    };
    for (const boundary of ['start', 'end'] as const) {
      if (isSkippedTime(schedule[boundary], city.timeZone)) {
        context.addIssue({
          code: 'custom',
          path: [`${boundary}Time`],
          message: t('errors.skippedTime'),
        });
      }
    }
    const coordinates = parseCoordinates(position) ?? { lat: null, lon: null };
    return {
      fields: {
        ...fields,
        ...coordinates,
        city: city.id,
        slots: fields.capacity,
      },
      schedule,
      // A linked event takes place once.
      weekCount: fields.eventId ? 1 : weekCount,
      cover,
    };
  });
}

type OpportunitySchema = ReturnType<typeof createOpportunitySchema>;

export type OpportunityValues = z.input<OpportunitySchema>;
export type OpportunityDraft = z.output<OpportunitySchema>;
export type OpportunityControl = Control<
  OpportunityValues,
  unknown,
  OpportunityDraft
>;
