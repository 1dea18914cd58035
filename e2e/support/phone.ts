import type { JSHandle, Locator, Page } from '@playwright/test';
import type { FakeServices } from '../../dev/fakes';
import type { FakeStore } from '../../dev/preview/previewHandle';
import type { ItemType } from '../../src/itemRoutes';
import type { Account } from './api';
import { API_URL, PREVIEW_URL } from './environment';
import type { Translate } from './translations';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

type FakeStates = {
  [Name in keyof FakeServices]: FakeServices[Name] extends {
    store: { getState(): infer State };
  }
    ? State
    : never;
};

/** One installation of the app in the preview. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Start or restart the app, optionally from a link such as `/share/listing/<id>`. */
  async launch(linkPath = '/'): Promise<void> {
    await this.page.goto(PREVIEW_URL + linkPath);
    await this.page.waitForFunction(() => 'preview' in window);
  }

  async launchAs({ sessionToken }: Account): Promise<void> {
    await this.launch();
    await this.page.evaluate(
      token => window.preview.runtime.auth.signIn(token),
      sessionToken,
    );
  }

  /** Locate the visible control whose accessible name contains `name`. */
  getControl(
    name: string | RegExp,
    role: Parameters<Page['getByRole']>[0] = 'button',
  ): Locator {
    return this.page.getByRole(role, { name }).filter({ visible: true });
  }

  /** Locate `text` on the visible screen; covered screens stay in the DOM. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** The name is matched exactly, because other labels contain it in some languages. */
  async goBack(t: Translate): Promise<void> {
    await this.getControl(new RegExp(`^${t('components:back')}$`)).click();
  }

  async openItem(type: ItemType, id: string): Promise<void> {
    await this.page.evaluate(
      item => window.preview.runtime.incomingLinks.openItem(item.type, item.id),
      { type, id },
    );
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(
      link => window.preview.fakes.links.receiveUrl(link),
      url,
    );
  }

  async getFakeState<Name extends keyof FakeStates>(
    name: Name,
  ): Promise<FakeStates[Name]> {
    const store = await this.getFakeStore(name);
    return (await store.evaluate(({ getState }) =>
      getState(),
    )) as unknown as FakeStates[Name];
  }

  /** Requires a launched app. The state survives a restart. */
  async setFakeState<Name extends keyof FakeStates>(
    name: Name,
    changes: Partial<FakeStates[Name]>,
  ): Promise<void> {
    const store = await this.getFakeStore(name);
    await store.evaluate(
      ({ setState }, state) => setState(state),
      changes as Record<string, unknown>,
    );
  }

  /** Wait until the throttled offline cache has stored `text`. */
  async waitUntilStored(text: string): Promise<void> {
    await this.page.waitForFunction(
      expectedText =>
        localStorage.getItem('keyValueStorage')?.includes(expectedText),
      text,
    );
  }

  /** Make API requests whose path starts with `pathPrefix` fail to connect, answer 500, or never answer. */
  async breakRequests(
    pathPrefix: string,
    failure: 'unreachable' | 'error' | 'pending',
  ): Promise<void> {
    await this.page.route(
      url => url.href.startsWith(API_URL + pathPrefix),
      async route => {
        if (failure === 'unreachable') {
          await route.abort();
        } else if (failure === 'error') {
          await route.fulfill({
            status: 500,
            json: { code: 'internal_error', message: 'Simulated failure' },
          });
        }
      },
    );
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private getFakeStore(name: string): Promise<JSHandle<FakeStore>> {
    return this.page.evaluateHandle(
      fakeName =>
        Reflect.get(window.preview.fakes, fakeName).store as FakeStore,
      name,
    );
  }
}
