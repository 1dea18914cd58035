import {
  buildObservation,
  buildSnomedConcept,
} from '../../../dev/testing/fhirObservations';
import { findLatestBloodType } from './fhir';

test.each([
  ['278149003', 'A+'],
  ['278152006', 'A-'],
  ['278150003', 'B+'],
  ['278153001', 'B-'],
  ['278151004', 'AB+'],
  ['278154007', 'AB-'],
  ['278147001', '0+'],
  ['278148006', '0-'],
])('maps SNOMED CT code %s to %s', (code, expectedType) => {
  const observation = buildObservation({
    valueCodeableConcept: buildSnomedConcept(code),
  });

  expect(findLatestBloodType([observation])).toBe(expectedType);
});

test.each([
  { valueCodeableConcept: { text: 'B Neg' } },
  { valueCodeableConcept: undefined, valueString: 'B Neg' },
])('reads the uncoded result %j', value => {
  expect(findLatestBloodType([buildObservation(value)])).toBe('B-');
});

test('prefers the latest result to older and undated ones', () => {
  const observations = [
    buildObservation({ effectiveDateTime: undefined }),
    buildObservation({
      effectiveDateTime: '2025-11',
      valueCodeableConcept: { text: 'AB-' },
    }),
    buildObservation({ effectiveDateTime: '2019' }),
  ];

  expect(findLatestBloodType(observations)).toBe('AB-');
});

test.each([
  { status: 'preliminary' },
  { status: 'entered-in-error' },
  { resourceType: 'DiagnosticReport' },
  { code: { coding: [{ system: 'http://loinc.org', code: '718-7' }] } },
  { code: { coding: [{ system: 'https://lab.example', code: '882-1' }] } },
  { valueCodeableConcept: undefined },
])('ignores a resource with %p', overrides => {
  expect(findLatestBloodType([buildObservation(overrides)])).toBeNull();
});
