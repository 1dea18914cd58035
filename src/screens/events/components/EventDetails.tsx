import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventResponse } from '../../../api/generated';
import { CheckinNotice } from '../../../components/checkin/CheckinNotice';
import {
  getEventState,
  isAwardWithheld,
} from '../../../components/events/eventState';
import { TicketCard } from '../../../components/events/TicketCard';
import { ReportButton } from '../../../components/moderation/ReportButton';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { WeatherStrip } from '../../../components/opportunities/WeatherStrip';
import { SectionHeader } from '../../../components/SectionHeader';
import { ThemedText } from '../../../components/ThemedText';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacingScale } from '../../../theme/spacingScale';
import { CancelRegistrationButton } from './CancelRegistrationButton';
import { EventActionRow } from './EventActionRow';
import { EventFacts } from './EventFacts';
import { EventNotice } from './EventNotice';
import { StaffCard } from './StaffCard';

export function EventDetails({
  event,
  now,
}: {
  event: EventResponse;
  now: number;
}) {
  const { t } = useTranslation(['events', 'checkin']);
  const { formatSchedule } = useFormatters();
  const { endAt, registration } = event;
  const state = getEventState(event, now);
  const isOver = state === 'cancelled' || Date.parse(endAt) <= now;

  return (
    <>
      <View style={styles.heading}>
        <ThemedText role="heading" variant="title">
          {event.title}
        </ThemedText>
        <ThemedText color="secondary">{formatSchedule(event)}</ThemedText>
        <ThemedText
          selectable
          color="secondary"
        >{`${event.address} · ${event.cityName}`}</ThemedText>
      </View>
      {!isOver && <EventActionRow event={event} />}
      <EventNotice event={event} state={state} />
      {isAwardWithheld(event) && (
        <NoticeBanner message={t('checkin:result.awardWithheld')} />
      )}
      {state !== 'cancelled' && <CheckinNotice event={event} />}
      {event.isStaff && state !== 'cancelled' && (
        <StaffCard eventId={event.id} />
      )}
      {registration?.status === 'registered' && !isOver && (
        <TicketCard event={event} registration={registration} />
      )}
      {event.description !== '' && (
        <View style={styles.about}>
          <SectionHeader title={t('detail.about')} />
          <ThemedText selectable color="secondary">
            {event.description}
          </ThemedText>
        </View>
      )}
      <EventFacts event={event} />
      {!isOver && <WeatherStrip opportunity={event} />}
      {registration && state === 'registered' && (
        <CancelRegistrationButton
          eventId={event.id}
          registration={registration}
        />
      )}
      <ReportButton itemType="event" itemId={event.id} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacingScale.xxs },
  about: { gap: spacingScale.sm },
});
