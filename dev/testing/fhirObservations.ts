export function buildSnomedConcept(code: string): object {
  return { coding: [{ system: 'http://snomed.info/sct', code }] };
}

/** Return the FHIR JSON of a final ABO and Rh test whose result is A+. */
export function buildObservation(overrides: object = {}): string {
  return JSON.stringify({
    resourceType: 'Observation',
    status: 'final',
    code: { coding: [{ system: 'http://loinc.org', code: '882-1' }] },
    effectiveDateTime: '2024-03-05T09:30:00+03:00',
    valueCodeableConcept: buildSnomedConcept('278149003'),
    ...overrides,
  });
}
