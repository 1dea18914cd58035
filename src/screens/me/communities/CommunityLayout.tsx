import {
  getAvailableData,
  type QueryState,
} from '@damla/common/api/queryState';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CommunityResponse } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { CoverLayout } from '../../../components/CoverLayout';
import { CoverArt } from '../../../components/covers/CoverArt';
import { OrganisationLink } from '../../../components/opportunities/OrganisationLink';
import { QueryContent } from '../../../components/QueryContent';
import { ThemedText } from '../../../components/ThemedText';
import type { RefreshHandler } from '../../../components/useRefreshControl';
import { MemberCountTag } from './MemberCountTag';

interface CommunityLayoutProps {
  query: QueryState<CommunityResponse>;
  onRefresh: RefreshHandler;
  renderFooter: (community: CommunityResponse) => ReactNode;
  children: (community: CommunityResponse) => ReactNode;
}

/** A community's cover, name and description, followed by `children`. */
export function CommunityLayout({
  query,
  onRefresh,
  renderFooter,
  children,
}: CommunityLayoutProps) {
  const loadedCommunity = getAvailableData(query);

  return (
    <CoverLayout
      title={loadedCommunity?.name}
      cover={
        loadedCommunity && (
          <CoverArt
            itemId={loadedCommunity.id}
            category="community"
            photoUrl={null}
            variant="header"
          />
        )
      }
      footer={loadedCommunity && renderFooter(loadedCommunity)}
      onRefresh={onRefresh}
    >
      <QueryContent query={query}>
        {community => (
          <>
            <View>
              <ThemedText role="heading" variant="title">
                {community.name}
              </ThemedText>
              <OrganisationLink organisation={community.organisation} />
            </View>
            <ChipRow>
              <MemberCountTag memberCount={community.memberCount} />
            </ChipRow>
            {community.description ? (
              <ThemedText color="secondary">{community.description}</ThemedText>
            ) : null}
            {children(community)}
          </>
        )}
      </QueryContent>
    </CoverLayout>
  );
}
