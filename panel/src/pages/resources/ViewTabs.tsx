import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';

interface ViewTabsProps<View extends string> {
  views: readonly View[];
  value: View;
  onChange: (view: View) => void;
  getLabel: (view: View) => string;
  /** The content of the selected view. */
  children: ReactNode;
}

export function ViewTabs<View extends string>({
  views,
  value,
  onChange,
  getLabel,
  children,
}: ViewTabsProps<View>) {
  return (
    <Tabs value={value} onChange={view => onChange(view as View)}>
      <Tabs.List>
        {views.map(view => (
          <Tabs.Tab
            key={view}
            value={view}
            mih={44}
            fw={500}
            c={view === value ? 'brand' : 'neutral'}
          >
            {getLabel(view)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={value} pt="lg">
        <Stack gap="lg">{children}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
