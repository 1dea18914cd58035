import {
  getAvailableData,
  type QueryState,
} from '@damla/common/api/queryState';
import type { ReactNode } from 'react';
import type { SavedItemType } from '../../api/generated';
import { CoverLayout } from '../CoverLayout';
import { CoverArt } from '../covers/CoverArt';
import { QueryContent } from '../QueryContent';
import { ShareButton } from '../ShareButton';
import type { OpportunitySummary } from './opportunity';
import { SaveButton } from './SaveButton';

type SharableOpportunity = OpportunitySummary & {
  isSaved: boolean;
  shareUrl?: string;
};

interface OpportunityLayoutProps<Item> {
  itemType: SavedItemType;
  query: QueryState<Item>;
  background?: 'card' | 'page';
  getShareMessage: (title: string) => string;
  renderFooter: (item: Item) => ReactNode;
  children: (item: Item) => ReactNode;
}

/** The detail screen of a listing or event: its cover, Share, Save and the query's states. */
export function OpportunityLayout<Item extends SharableOpportunity>({
  itemType,
  query,
  background,
  getShareMessage,
  renderFooter,
  children,
}: OpportunityLayoutProps<Item>) {
  const item = getAvailableData(query);

  return (
    <CoverLayout
      background={background}
      title={item?.title}
      hasPhoto={Boolean(item?.coverUrl)}
      cover={
        item && (
          <CoverArt
            variant="header"
            itemId={item.id}
            category={item.category}
            photoUrl={item.coverUrl}
          />
        )
      }
      actions={
        item && (
          <>
            <ShareButton
              variant="floating"
              title={item.title}
              message={getShareMessage(item.title)}
              url={item.shareUrl}
            />
            <SaveButton itemType={itemType} item={item} />
          </>
        )
      }
      footer={item && renderFooter(item)}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{children}</QueryContent>
    </CoverLayout>
  );
}
