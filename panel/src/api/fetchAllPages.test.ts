import { fetchAllPages } from './fetchAllPages';

test('follows each cursor until the last page', async () => {
  const pagesByCursor = {
    first: { items: [1, 2], nextCursor: 'second' },
    second: { items: [3], nextCursor: null },
  };

  const items = await fetchAllPages(async ({ cursor = 'first' }) => ({
    data: pagesByCursor[cursor],
  }));

  expect(items).toEqual([1, 2, 3]);
});
