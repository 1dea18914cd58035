import { View } from 'react-native';
import { RequestStatusTag } from '../../../components/blood/RequestStatusTag';
import { BlockUserButton } from '../../../components/moderation/BlockUserButton';
import { ReportButton } from '../../../components/moderation/ReportButton';
import { useCloseScreen } from '../../../components/useCloseScreen';
import type { BloodRequest } from '../hooks/useBloodRequest';
import { CloseRequestButton } from './CloseRequestButton';
import { ContactCard } from './ContactCard';
import { DonorTypesSection } from './DonorTypesSection';
import { NoteSection } from './NoteSection';
import { RequestHeading } from './RequestHeading';
import { RequestNotice } from './RequestNotice';
import { ResponderList } from './ResponderList';

export function RequestDetails({ request }: { request: BloodRequest }) {
  const closeScreen = useCloseScreen();
  const isOpen = request.status === 'open';

  return (
    <>
      <RequestHeading
        bloodType={request.bloodType}
        units={request.units}
        isClosed={!isOpen}
      >
        <RequestStatusTag request={request} />
      </RequestHeading>
      <RequestNotice request={request} />
      {request.isOwn && <ResponderList request={request} />}
      <ContactCard request={request} />
      <NoteSection note={request.note} />
      {isOpen && <DonorTypesSection request={request} />}
      {request.isOwn && isOpen && (
        <CloseRequestButton requestId={request.id} status="cancelled" />
      )}
      {!request.isOwn && request.creatorId ? (
        <View>
          <ReportButton itemType="blood_request" itemId={request.id} />
          <BlockUserButton userId={request.creatorId} onBlocked={closeScreen} />
        </View>
      ) : null}
    </>
  );
}
