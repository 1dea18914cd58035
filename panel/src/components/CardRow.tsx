import type { PropsWithChildren } from 'react';
import classes from './CardRow.module.css';

/** As many cards side by side as fit. Unlike a grid, an incomplete last row fills the width. */
export function CardRow({ children }: PropsWithChildren) {
  return <div className={classes.row}>{children}</div>;
}
