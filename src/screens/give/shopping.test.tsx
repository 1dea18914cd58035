import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getAnnouncements } from '../../../dev/testing/announcements';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createUser } from '../../../dev/testing/routes/accounts';
import {
  addGivingRoutes,
  BRAND,
  NGO,
  TRACKED_URL,
} from '../../../dev/testing/routes/giving';

const CLICKS_URL = '/brands/{brand_id}/clicks';

async function renderShopping(routeName, chosenNgoId = NGO.id) {
  const server = createServer(createUser({ chosenNgoId }));
  addGivingRoutes(server);
  const { runtime } = await renderScreen(
    routeName,
    { brandId: BRAND.id },
    { server },
  );
  return { server, links: runtime.services.links };
}

test('Shop opens the tracked link', async () => {
  const { links } = await renderShopping('BrandDetail');

  await pressButton('Shop at Patika');

  await waitFor(() =>
    expect(links.store.getState().openedUrls).toEqual([TRACKED_URL]),
  );
});

test('without an NGO, Shop asks for one and then continues', async () => {
  const { server, links } = await renderShopping('BrandDetail', null);

  await pressButton('Shop at Patika');
  expect(server.getRequests('POST', CLICKS_URL)).toHaveLength(0);
  await selectOption(/Open Book Foundation/);

  await waitFor(() =>
    expect(links.store.getState().openedUrls).toEqual([TRACKED_URL]),
  );
});

test('the picker opens when the server no longer accepts the chosen NGO', async () => {
  const { server } = await renderShopping('BrandDetail');
  server.respondWithError('POST', CLICKS_URL, 409, 'ngo_not_chosen');

  await pressButton('Shop at Patika');

  expect(await screen.findByText('Choose an NGO')).toBeOnTheScreen();
});

test('a browser that fails to open is reported', async () => {
  const { links } = await renderShopping('BrandDetail');
  jest.spyOn(links, 'openUrl').mockRejectedValue(new Error('No handler'));

  await pressButton('Shop at Patika');

  expect(
    await screen.findByText(/couldn’t open your browser/),
  ).toBeOnTheScreen();
});

test('a product shows its estimated donation beside its rate', async () => {
  await renderShopping('ProductCompare');

  expect(
    await screen.findByRole('button', { name: /Trail backpack/ }),
  ).toHaveTextContent(/6%about ₺144/);
});

test('Shop applies to the selected product', async () => {
  const { server } = await renderShopping('ProductCompare');

  await pressButton(/Tent/);
  await pressButton('Shop');

  await waitFor(() =>
    expect(server.getRequests('POST', CLICKS_URL)[0].body).toEqual({
      productId: 'tent',
    }),
  );
});

test('the search text filters the products', async () => {
  const { server } = await renderShopping('ProductCompare');

  await userEvent.type(
    await screen.findByLabelText('Compare a product'),
    'tent',
    { submitEditing: true },
  );

  await waitFor(() =>
    expect(server.getRequests('GET', '/products').at(-1).query.get('q')).toBe(
      'tent',
    ),
  );
});

test('the number of search results is announced', async () => {
  await renderShopping('ProductCompare');

  await userEvent.type(await screen.findByLabelText('Compare a product'), 't', {
    submitEditing: true,
  });

  await waitFor(() =>
    expect(getAnnouncements()).toContain(
      '2 products, highest donation rate first',
    ),
  );
});

test('pressing the expanded product collapses it', async () => {
  await renderShopping('ProductCompare');

  await pressButton(/Trail backpack/);

  expect(
    screen.getByRole('button', { name: /Trail backpack/ }),
  ).toBeCollapsed();
});

test('a first choice of NGO does not mention earlier donations', async () => {
  await renderShopping('ProductCompare', null);

  await pressButton('Choose an NGO');

  expect(
    await screen.findByText(/change your choice at any time/),
  ).toBeOnTheScreen();
});
