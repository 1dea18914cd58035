import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';
import { systemSearch } from './systemSearch';

jest.mock('./specs/NativeSystemSurfaces', () => ({
  NativeSystemSurfaces: { replaceSearchItems: jest.fn() },
}));

test('passes the items to the native module as JSON', async () => {
  const items = [
    { title: 'Çay', description: 'Moda', url: 'damla://open', expiresAt: 1 },
  ];

  await systemSearch.replaceItems(items);

  const [json] = NativeSystemSurfaces.replaceSearchItems.mock.lastCall;
  expect(JSON.parse(json)).toEqual(items);
});
