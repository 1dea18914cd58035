import { CircleAlert } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { NoticeBanner } from './NoticeBanner';

/** Why a request from a form or dialog failed. */
export function ErrorBanner({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  return (
    <NoticeBanner tone="danger" icon={CircleAlert} title={title}>
      {children}
    </NoticeBanner>
  );
}
