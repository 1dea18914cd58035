import { applyResolution, listResolutions, mergeContent } from './merge';

const kits = { id: 'kits', description: 'Kits', quantity: '2', unitCost: '10' };
const fares = { ...kits, id: 'fares', description: 'Fares' };
const base = {
  summary: 'Summary',
  need: 'Need',
  currency: 'TRY',
  costs: [kits],
};

function mergeChanges(ownChanges, otherChanges) {
  return mergeContent(
    base,
    { ...base, ...ownChanges },
    { ...base, ...otherChanges },
  );
}

test('edits of different sections are combined', () => {
  expect(mergeChanges({ summary: 'Own' }, { need: 'Other' })).toEqual({
    content: { ...base, summary: 'Own', need: 'Other' },
    conflicts: [],
  });
});

test('edits of different fields of one row are combined', () => {
  const { content } = mergeChanges(
    { costs: [{ ...kits, quantity: '3' }] },
    { costs: [{ ...kits, unitCost: '12' }] },
  );

  expect(content.costs).toEqual([{ ...kits, quantity: '3', unitCost: '12' }]);
});

test('rows added on both sides are kept', () => {
  const rent = { ...kits, id: 'rent' };

  const { content } = mergeChanges(
    { costs: [kits, rent] },
    { costs: [kits, fares] },
  );

  expect(content.costs).toEqual([kits, fares, rent]);
});

test('a row that one side deleted is deleted', () => {
  expect(mergeChanges({}, { costs: [] }).content.costs).toEqual([]);
  expect(mergeChanges({ costs: [] }, {}).content.costs).toEqual([]);
});

test('an edited row survives its deletion by the other side', () => {
  const costs = [{ ...kits, description: 'Survey kits' }];

  expect(mergeChanges({ costs }, { costs: [] }).content.costs).toEqual(costs);
  expect(mergeChanges({ costs: [] }, { costs }).content.costs).toEqual(costs);
});

test('identical edits and differing choices are no conflict', () => {
  const { conflicts } = mergeChanges(
    { need: 'Same', currency: 'EUR' },
    { need: 'Same', currency: 'USD' },
  );

  expect(conflicts).toEqual([]);
});

test.each([
  ['both', 'Other\n\nOwn'],
  ['own', 'Own'],
  ['other', 'Other'],
])('the resolution %s of a text conflict gives %j', (resolution, expected) => {
  const { content, conflicts } = mergeChanges(
    { costs: [{ ...kits, description: 'Own' }] },
    { costs: [{ ...kits, description: 'Other' }] },
  );

  expect(
    applyResolution(content, conflicts[0], resolution).costs[0].description,
  ).toBe(expected);
});

test('two amounts cannot both be kept', () => {
  const { conflicts } = mergeChanges(
    { costs: [{ ...kits, unitCost: '11' }] },
    { costs: [{ ...kits, unitCost: '12' }] },
  );

  expect(listResolutions(conflicts[0])).toEqual(['own', 'other']);
});
