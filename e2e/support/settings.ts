import type { Phone } from './phone';
import type { Translate } from './translations';

/** Restart the signed-in app, and open the Me tab. */
export async function openMeTab(phone: Phone, t: Translate): Promise<void> {
  await phone.launch();
  await phone.getControl(t('shell:tabs.Me'), 'tab').click();
}

export async function openSettings(phone: Phone, t: Translate): Promise<void> {
  await openMeTab(phone, t);
  await phone.getControl(t('me:openSettings')).click();
}
