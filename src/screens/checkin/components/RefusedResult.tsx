import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { RequestCheckinButton } from '../../../components/checkin/RequestCheckinButton';
import { ContentCard } from '../../../components/ContentCard';
import { InfoRow } from '../../../components/InfoRow';
import { SuccessLayout } from '../../../components/SuccessLayout';
import { useFormatters } from '../../../i18n/useFormatters';
import { getRefusal, type Refusal, REFUSAL_EMBLEMS } from '../refusals';
import { ResubmitButton } from './ResubmitButton';
import type { ResultProps } from './resultProps';

const FINAL_REFUSALS: Refusal[] = [
  'event_cancelled',
  'too_early',
  'too_late',
  'waitlisted',
];

export function RefusedResult({ result, event, closeAction }: ResultProps) {
  const { t } = useTranslation(['checkin', 'common']);
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const refusal = getRefusal(result.status, event);
  const hasEnded = event !== undefined && Date.now() > Date.parse(event.endAt);
  const canResubmit = refusal === 'not_registered' || refusal === 'other_event';
  const canScanAgain =
    !canResubmit && !hasEnded && !FINAL_REFUSALS.includes(refusal);
  // The cached event can predate its cancellation.
  const canAskStaff =
    !canResubmit && refusal !== 'event_cancelled' && refusal !== 'too_early';
  // A forged code can name any event.
  const verifiedEvent = refusal === 'checkin_token_invalid' ? undefined : event;
  const message =
    refusal === 'unknown'
      ? t(`common:errors.${result.status}`, {
          defaultValue: t('common:errors.unknown'),
        })
      : t(`refusals.${refusal}.message`);

  return (
    <SuccessLayout
      {...REFUSAL_EMBLEMS[refusal]}
      title={t(`refusals.${refusal}.title`)}
      message={message}
      footer={
        <>
          {canResubmit && <ResubmitButton result={result} />}
          {canScanAgain && (
            <ActionButton
              label={t('result.scanAgain')}
              icon={ScanLine}
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace('Checkin', {
                    eventId: verifiedEvent?.id,
                  }),
                )
              }
            />
          )}
          {verifiedEvent && canAskStaff && (
            <RequestCheckinButton
              event={verifiedEvent}
              variant={canScanAgain ? 'outline' : 'solid'}
            />
          )}
          <ActionButton
            {...closeAction}
            variant={canScanAgain ? 'ghost' : 'outline'}
          />
        </>
      }
    >
      {verifiedEvent && (
        <ContentCard>
          <InfoRow
            icon={CalendarDays}
            title={verifiedEvent.title}
            subtitle={
              refusal === 'too_early'
                ? t('opensAt', {
                    time: formatDateTime(
                      verifiedEvent.checkinOpensAt,
                      verifiedEvent.timeZone,
                    ),
                  })
                : formatDateTime(verifiedEvent.startAt, verifiedEvent.timeZone)
            }
          />
        </ContentCard>
      )}
    </SuccessLayout>
  );
}
