import { Stack } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { CardRow } from './CardRow';
import classes from './SplitLayout.module.css';

/** A wide column and a narrow `aside`, which moves below it on a tablet. */
export function SplitLayout({
  aside,
  children,
}: PropsWithChildren<{ aside: ReactNode }>) {
  return (
    <div className={classes.columns}>
      <Stack gap="lg">{children}</Stack>
      <CardRow>{aside}</CardRow>
    </div>
  );
}
