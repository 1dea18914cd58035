import { z } from 'zod';
import type { KnownBloodType } from '../../services';
import { parseBloodType } from './parseBloodType';

const LOINC_SYSTEM = 'http://loinc.org';
const SNOMED_SYSTEM = 'http://snomed.info/sct';
const ABO_AND_RH_LOINC_CODE = '882-1';

const BLOOD_TYPES_BY_SNOMED_CODE = new Map<string, KnownBloodType>([
  ['278149003', 'A+'],
  ['278152006', 'A-'],
  ['278150003', 'B+'],
  ['278153001', 'B-'],
  ['278151004', 'AB+'],
  ['278154007', 'AB-'],
  ['278147001', '0+'],
  ['278148006', '0-'],
]);

const conceptSchema = z.object({
  coding: z
    .array(z.object({ system: z.string(), code: z.string() }).partial())
    .default([]),
  text: z.string().optional(),
});

/** Excludes preliminary, cancelled and erroneous results. */
const completedObservationSchema = z.object({
  resourceType: z.literal('Observation'),
  status: z.enum(['final', 'amended', 'corrected']),
  code: conceptSchema,
  valueCodeableConcept: conceptSchema.default({ coding: [] }),
  valueString: z.string().optional(),
  effectiveDateTime: z.string().optional(),
  issued: z.string().optional(),
});

type Concept = z.infer<typeof conceptSchema>;
type Observation = z.infer<typeof completedObservationSchema>;

function getCodes({ coding }: Concept, system: string): string[] {
  return coding
    .filter(item => item.system === system)
    .flatMap(item => item.code ?? []);
}

function parseObservation(json: string): Observation | undefined {
  return completedObservationSchema.safeParse(JSON.parse(json)).data;
}

function isBloodTypeTest({ code }: Observation): boolean {
  return getCodes(code, LOINC_SYSTEM).includes(ABO_AND_RH_LOINC_CODE);
}

/** Return 0 for an undated observation, which makes it the oldest. */
function getTimestamp({ effectiveDateTime, issued }: Observation): number {
  return Date.parse(effectiveDateTime ?? issued ?? '') || 0;
}

function getBloodType({
  valueCodeableConcept,
  valueString,
}: Observation): KnownBloodType | null {
  const [codedType] = getCodes(valueCodeableConcept, SNOMED_SYSTEM).flatMap(
    code => BLOOD_TYPES_BY_SNOMED_CODE.get(code) ?? [],
  );
  return (
    codedType ?? parseBloodType(valueCodeableConcept.text ?? valueString ?? '')
  );
}

/** Return the result of the latest readable ABO and Rh test among `resources`, each a FHIR JSON document. */
export function findLatestBloodType(
  resources: string[],
): KnownBloodType | null {
  const [latestType] = resources
    .flatMap(json => parseObservation(json) ?? [])
    .filter(isBloodTypeTest)
    .sort((first, second) => getTimestamp(second) - getTimestamp(first))
    .flatMap(observation => getBloodType(observation) ?? []);
  return latestType ?? null;
}
