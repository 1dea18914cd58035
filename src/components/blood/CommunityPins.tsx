import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CommunityPinState } from '../../api/generated';
import {
  listBloodRequestPinsOptions,
  pinBloodRequestMutation,
  unpinBloodRequestMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { GroupedCard } from '../GroupedCard';
import { Monogram } from '../Monogram';
import { QueryContent } from '../QueryContent';
import { SkeletonRow } from '../SkeletonRow';
import { SwitchRow } from '../SwitchRow';
import { ThemedText } from '../ThemedText';

/** A switch for each of the user's communities, all of which fit on the first page. */
export function CommunityPins({ requestId }: { requestId: string }) {
  const { t } = useTranslation('blood');
  const pinsQuery = useQuery(
    listBloodRequestPinsOptions({ path: { request_id: requestId } }),
  );

  return (
    <>
      <View>
        <ThemedText role="heading" variant="subheading">
          {t('share.pin')}
        </ThemedText>
        <ThemedText variant="caption" color="caption">
          {t('share.pinHint')}
        </ThemedText>
      </View>
      <QueryContent query={pinsQuery} skeleton={<SkeletonRow />}>
        {({ items }) => (
          <GroupedCard>
            {items.map(pin => (
              <PinSwitch
                key={pin.communityId}
                requestId={requestId}
                pin={pin}
              />
            ))}
          </GroupedCard>
        )}
      </QueryContent>
    </>
  );
}

function PinSwitch({
  requestId,
  pin,
}: {
  requestId: string;
  pin: CommunityPinState;
}) {
  const meta = { invalidates: ['blood'] };
  const pinning = useMutation({ ...pinBloodRequestMutation(), meta });
  const unpinning = useMutation({ ...unpinBloodRequestMutation(), meta });
  const path = { request_id: requestId, community_id: pin.communityId };

  return (
    <SwitchRow
      leading={<Monogram name={pin.communityName} />}
      title={pin.communityName}
      requiresNetwork
      value={pinning.isPending || (pin.isPinned && !unpinning.isPending)}
      onValueChange={isPinned =>
        (isPinned ? pinning : unpinning).mutate({ path })
      }
    />
  );
}
