import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { type SavedItemType, saveItem, unsaveItem } from '../../api/generated';
import { IconButton } from '../IconButton';

const CACHE_TAGS: Record<SavedItemType, string> = {
  listing: 'listings',
  event: 'events',
};

interface SavableItem {
  id: string;
  title: string;
  isSaved: boolean;
}

interface SaveButtonProps {
  itemType: SavedItemType;
  item: SavableItem;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ itemType, item, style }: SaveButtonProps) {
  const { t } = useTranslation('opportunities');
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id, isSaved }: SavableItem) => {
      const path = { item_type: itemType, item_id: id };
      return isSaved ? saveItem({ path }) : unsaveItem({ path });
    },
    // Quick taps reach the server in order.
    scope: { id: item.id },
    meta: { invalidates: [CACHE_TAGS[itemType]] },
  });
  // A list recycles this button for other items while a request is pending.
  const { isSaved } = isPending && variables.id === item.id ? variables : item;

  return (
    <IconButton
      icon={Bookmark}
      label={t(isSaved ? 'unsave' : 'save', { title: item.title })}
      variant="floating"
      color={isSaved ? 'brand' : 'text'}
      isFilled={isSaved}
      style={style}
      onPress={() => mutate({ ...item, isSaved: !isSaved })}
    />
  );
}
