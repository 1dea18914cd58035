import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';

// On a phone the labels wrap, and the tabs stay in one row.
const TAB_STYLES = {
  list: { flexWrap: 'nowrap' },
  tab: { whiteSpace: 'normal' },
} as const;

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
    <Tabs
      value={value}
      onChange={view => onChange(view as View)}
      styles={TAB_STYLES}
    >
      <Tabs.List>
        {views.map(view => (
          <Tabs.Tab
            key={view}
            value={view}
            mih={44}
            lh={1.3}
            px={{ base: 'xs', xs: 'md' }}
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
