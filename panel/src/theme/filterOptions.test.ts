import { filterOptions } from './filterOptions';

test('an option matches without its accents and dotted capitals', () => {
  const options = [{ label: 'İlk yardım' }, { label: 'Aşçılık' }];

  expect(filterOptions({ options, search: 'ilk yardim' })).toEqual([
    options[0],
  ]);
});
