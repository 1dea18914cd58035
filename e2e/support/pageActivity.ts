import type { Page, Request } from '@playwright/test';

const MUTATION_DEBOUNCE_MS = 200;
// A loading state's request never finishes, and a ticking code never stops changing.
const IDLE_TIMEOUT_MS = 2_500;

/** Tracks the requests and DOM changes of one page. */
export class PageActivity {
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.pendingRequests.delete(request));
    page.on('requestfailed', request => this.pendingRequests.delete(request));
    // Requests that a navigation cancels emit neither event.
    page.on('domcontentloaded', () => this.pendingRequests.clear());
  }

  /** Wait until no request is pending and the DOM has stopped changing, or for `IDLE_TIMEOUT_MS`. */
  async waitUntilIdle(): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    do {
      await this.waitForStableDom();
    } while (this.pendingRequests.size > 0 && Date.now() < deadline);
  }

  private waitForStableDom(): Promise<void> {
    return this.page.evaluate(
      async ({ debounceMs, timeoutMs }) => {
        const deadline = performance.now() + timeoutMs;
        let hasChanged = true;
        const observer = new MutationObserver(() => (hasChanged = true));
        observer.observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
          characterData: true,
        });
        while (hasChanged && performance.now() < deadline) {
          hasChanged = false;
          await document.fonts.ready;
          await new Promise(resolve => setTimeout(resolve, debounceMs));
          await new Promise(requestAnimationFrame);
        }
        observer.disconnect();
      },
      { debounceMs: MUTATION_DEBOUNCE_MS, timeoutMs: IDLE_TIMEOUT_MS },
    );
  }
}
