import type { z } from 'zod';
import type { GrantResponse } from '../../../api/generated';
import { zGrantFields } from '../../../api/generated/zod.gen';
import { optionalUrlSchema } from '../../../forms/urlSchema';
import { createNumberTextSchema } from '../../../forms/validation';

const { shape } = zGrantFields;
const amountSchema = createNumberTextSchema(
  shape.maxAmount.unwrap().unwrap().options[0].nullable(),
);

export const grantSchema = zGrantFields.extend({
  url: optionalUrlSchema,
  minAmount: amountSchema,
  maxAmount: amountSchema,
  minCoFundingPct: createNumberTextSchema(shape.minCoFundingPct),
  maxDurationMonths: createNumberTextSchema(shape.maxDurationMonths),
});

export function getGrantFormValues(
  grant?: GrantResponse,
): z.input<typeof grantSchema> {
  return {
    title: '',
    funder: '',
    description: '',
    themes: [],
    organisationTypes: [],
    countryCodes: [],
    eligibility: '',
    currency: 'TRY',
    deadline: null,
    ...grant,
    url: grant?.url ?? '',
    minAmount: grant?.minAmount ?? '',
    maxAmount: grant?.maxAmount ?? '',
    minCoFundingPct: String(grant?.minCoFundingPct ?? ''),
    maxDurationMonths: String(grant?.maxDurationMonths ?? ''),
  };
}
