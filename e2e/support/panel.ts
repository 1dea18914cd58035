import { expect, type Locator, type Page } from '@playwright/test';
import { listManagedOrganisations } from '../generated';
import { type Account, createSession } from './api';
import { API_URL, PANEL_URL } from './environment';
import type { Translate } from './translations';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

/** A browser on the web panel. */
export class Panel {
  private organisationId?: string;

  constructor(
    readonly page: Page,
    /** The panel's texts in the project's language. */
    readonly t: Translate,
  ) {}

  /** Store a session cookie for `email`. Opens no page. */
  async signIn(email: string): Promise<Account> {
    const account = await createSession(email);
    await this.page
      .context()
      .addCookies([
        { name: 'damla_session', value: account.sessionToken, url: API_URL },
      ]);
    const { data } = await listManagedOrganisations({ client: account.client });
    this.organisationId = data.items.at(0)?.id;
    return account;
  }

  /** Load `path`, such as `admin/reports`. */
  async open(path = ''): Promise<void> {
    await this.page.goto(`${PANEL_URL}/${path}`);
  }

  /** Load a page of the user's first organisation, such as `events/new`, and wait for its data. */
  async openPage(pagePath: string): Promise<void> {
    await this.open(this.getPagePath(pagePath));
    await this.waitForContent();
  }

  getPagePath(pagePath: string): string {
    return `organisations/${this.organisationId}/${pagePath}`;
  }

  async waitForContent(): Promise<void> {
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    await expect(this.page.locator('[aria-busy=true]')).toHaveCount(0);
  }

  getButton(key: string, scope: Page | Locator = this.page): Locator {
    return scope.getByRole('button', { name: this.t(key), exact: true });
  }

  getField(key: string): Locator {
    return this.page
      .getByLabel(this.t(key), { exact: true })
      .and(this.page.locator('input, textarea, button'));
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** Choose the action `key` from the menu of `row`. */
  async selectRowAction(row: Locator, key: string): Promise<void> {
    await row.locator('[aria-haspopup=menu]').click();
    await this.page.getByRole('menuitem', { name: this.t(key) }).click();
  }

  /** Choose the action `key` from the menu of `row`, and confirm it in its dialog. */
  async confirmRowAction(row: Locator, key: string): Promise<void> {
    await this.selectRowAction(row, key);
    await this.confirmDialog(key);
  }

  /** Click the button `key` in the open dialog, and wait until the dialog closes. */
  async confirmDialog(key: string): Promise<void> {
    const dialog = this.page.getByRole('dialog');
    await this.getButton(key, dialog).click();
    await expect(dialog).toBeHidden();
  }
}
