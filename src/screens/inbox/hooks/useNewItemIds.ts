import { useIsOnline } from '@damla/common/api/useIsOnline';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { InboxItem } from '../../../api/generated';
import { markNotificationsReadMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useIsAppFocused } from '../../../utils/useIsAppFocused';

function useMarkAsRead(readUntil: string | undefined): void {
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const canMark = useIsOnline() && isScreenFocused && isAppFocused;
  const { mutate: markAsRead } = useMutation({
    ...markNotificationsReadMutation(),
    // After a failure the items stay unread, which needs no message.
    meta: { invalidates: ['notifications'], isErrorHandled: true },
  });

  useEffect(() => {
    if (readUntil && canMark) {
      markAsRead({ body: { readUntil } });
    }
  }, [canMark, markAsRead, readUntil]);
}

/**
 * Mark `items`, which are sorted newest first, as read. Returns the ids that
 * were unread during this visit, so that they stay highlighted until it ends.
 */
export function useNewItemIds(items: InboxItem[]): ReadonlySet<string> {
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const unreadItems = items.filter(item => !item.isRead);
  useMarkAsRead(unreadItems.at(0)?.createdAt);

  if (unreadItems.some(item => !newIds.has(item.id))) {
    setNewIds(new Set([...newIds, ...unreadItems.map(item => item.id)]));
  }
  return newIds;
}
