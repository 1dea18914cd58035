import { listBadges, markBadgeCelebrated } from '../generated';
import type { Account } from './api';
import type { Phone } from './phone';
import type { Translate } from './translations';

/** Restart the signed-in app, and open the Me tab without a new badge covering it. */
export async function openMeTab(
  phone: Phone,
  { client }: Account,
  t: Translate,
): Promise<void> {
  const { data: badges } = await listBadges({ client });
  for (const { code } of badges.items.filter(badge => badge.isNew)) {
    await markBadgeCelebrated({ client, path: { code } });
  }
  await phone.launch();
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
}

export async function openSettings(
  phone: Phone,
  account: Account,
  t: Translate,
): Promise<void> {
  await openMeTab(phone, account, t);
  await phone.getControl(t('me:openSettings')).click();
}
