import { listDonations } from '../generated';
import { createSession, createVolunteer } from '../support/api';
import { test } from '../support/fixtures';

const SAMPLE_VOLUNTEER = 'deniz@example.org';

test('brands and products', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
  await phone.getControl(t('shell:tabs.Give'), 'tab').click();
  await phone.getControl('Patika').waitFor();
  await saveScreenshot('give');

  await phone.getControl(t('give:compare.search')).click();
  const searchField = phone.getControl(t('give:compare.search'), 'searchbox');
  await searchField.fill('backpack');
  await phone.getText(t('give:compare.count', { count: 4 })).waitFor();
  await saveScreenshot('give-compare');
  await searchField.fill('zeppelin');
  await phone.getText(t('give:compare.emptyTitle')).waitFor();
  await saveScreenshot('give-compare-empty');

  await phone.getControl(t('give:compare.browseBrands')).click();
  await saveScreenshot('give-brands');
  const brandField = phone.getControl(t('give:brands.search'), 'searchbox');
  await brandField.fill('zeppelin');
  await phone.getText(t('give:brands.noMatchTitle')).waitFor();
  await saveScreenshot('give-brands-empty');
  await brandField.fill('');
  await phone.getControl('Patika').click();
  await phone.getText('Trail backpack').waitFor();
  await saveScreenshot('give-brand');
  await phone.setFakeState('network', { isConnected: false });
  await saveScreenshot('give-brand-offline');

  await phone.goBack(t);
  await phone.goBack(t);
  await phone.goBack(t);
  await phone.getControl(t('give:guide.title')).click();
  await saveScreenshot('give-guide');
});

test('donations', async ({ phone, t, saveScreenshot }) => {
  const account = await createSession(SAMPLE_VOLUNTEER);
  const { data: donations } = await listDonations({ client: account.client });
  await phone.launchAs(account);
  await phone.getControl(t('shell:tabs.Give'), 'tab').click();
  await phone.getControl(t('give:donations.title')).click();
  await saveScreenshot('give-donations');

  const idsByStage = new Map(
    donations.items.map(({ stage, id }) => [stage, id]),
  );
  for (const [stage, id] of idsByStage) {
    await phone.openItem('donation', id);
    await phone.getText(t('give:donation.timeline')).waitFor();
    await saveScreenshot(`give-donation-${stage}`);
  }
});

test('first visit', async ({ phone, t, saveScreenshot }) => {
  await phone.launchAs(await createVolunteer());
  await phone.getControl(t('shell:tabs.Give'), 'tab').click();
  await saveScreenshot('give-first-visit');

  await phone.getControl(t('give:ngo.pickerTitle')).click();
  await phone.getControl('Blue Coast Society', 'radio').waitFor();
  await saveScreenshot('give-ngo-picker');
  await phone.getControl(t('give:ngo.search'), 'searchbox').fill('zeppelin');
  await phone.getText(t('give:ngo.emptyTitle')).waitFor();
  await saveScreenshot('give-ngo-picker-empty');
  await phone.getControl(t('components:close')).last().click();

  await phone.getControl(t('give:donations.title')).click();
  await saveScreenshot('give-donations-empty');
});

test('a brand without products', async ({ phone, t, saveScreenshot }) => {
  await phone.page.route('**/products?*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.launchAs(await createVolunteer());
  await phone.getControl(t('shell:tabs.Give'), 'tab').click();
  await phone.getControl('Patika').click();
  await phone.getText(t('give:brand.emptyTitle')).waitFor();
  await saveScreenshot('give-brand-empty');
});

for (const failure of ['pending', 'error'] as const) {
  test(`requests ${failure}`, async ({ phone, t, saveScreenshot }) => {
    await phone.breakRequests('/brands', failure);
    await phone.breakRequests('/donations', failure);
    await phone.launchAs(await createSession(SAMPLE_VOLUNTEER));
    await phone.getControl(t('shell:tabs.Give'), 'tab').click();
    await saveScreenshot(`give-${failure}`);
  });
}
