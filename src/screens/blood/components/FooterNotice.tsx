import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

/** Limits the height of `children`, which with large text would push the footer's buttons off a small screen. */
export function FooterNotice({ children }: PropsWithChildren) {
  const maxHeight = useWindowDimensions().height / 3;
  return <ScrollView style={{ maxHeight }}>{children}</ScrollView>;
}
