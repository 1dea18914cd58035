import { DirectionProvider, MantineProvider } from '@mantine/core';
import { LucideProvider } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { resolveCssVariables } from './cssVariables';
import { theme } from './theme';

const ICON_SIZE = 18;

/** `DirectionProvider` observes the document's `dir` attribute. */
export function ThemeProvider({ children }: PropsWithChildren) {
  return (
    <DirectionProvider>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        defaultColorScheme="auto"
      >
        <LucideProvider size={ICON_SIZE}>{children}</LucideProvider>
      </MantineProvider>
    </DirectionProvider>
  );
}
