import { createSharedItems, MAX_SHARED_ITEMS } from './sharedItems';

function getIdsAfterAdding(ids) {
  const sharedItems = createSharedItems();
  ids.forEach(id => sharedItems.addItem({ type: 'listing', id }));
  return sharedItems.store.getState().items.map(item => item.id);
}

test('an item that is opened again moves to the front', () => {
  expect(getIdsAfterAdding(['a', 'b', 'c', 'a'])).toEqual(['a', 'c', 'b']);
});

test('the oldest item is dropped above the limit', () => {
  const ids = Array.from({ length: MAX_SHARED_ITEMS + 1 }, (_, index) =>
    String(index),
  );

  expect(getIdsAfterAdding(ids)).toEqual(ids.slice(1).reverse());
});
