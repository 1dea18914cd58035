import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import './forms/configureZod';
import { createI18n } from '@damla/common/translations';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { configureHttpClient } from './api/httpClient';
import { queryClient } from './api/queryClient';
import { applyLanguage, getPreferredLanguage } from './i18n/language';
import { routes } from './routes';
import { redirectToSignIn } from './session/redirectToSignIn';
import { registerFonts } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

async function startPanel(container: HTMLElement): Promise<void> {
  registerFonts();
  configureHttpClient({ onSessionRejected: () => redirectToSignIn(router) });
  // The router starts loading its page at once, in parallel with the translations.
  const router = createBrowserRouter(routes, {
    basename: import.meta.env.BASE_URL,
  });
  const i18n = await createI18n();
  await applyLanguage(i18n, getPreferredLanguage());

  createRoot(container).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <RouterProvider router={router} />
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </StrictMode>,
  );
}

startPanel(document.getElementById('root')!);
