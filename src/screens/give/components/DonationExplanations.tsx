import type { Tone } from '@damla/common/palette';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { DonationDetailResponse } from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { IconComponent } from '../../../components/ThemedIcon';
import { useFormatters } from '../../../i18n/useFormatters';
import { type Explanation, getExplanations } from '../explanations';

const APPEARANCES: Record<
  Explanation['name'],
  { tone: Tone; icon: IconComponent }
> = {
  pending: { tone: 'brand', icon: Clock },
  unreported: { tone: 'neutral', icon: Info },
  confirmed: { tone: 'brand', icon: CalendarClock },
  overdue: { tone: 'warning', icon: CalendarClock },
  sent: { tone: 'brand', icon: Landmark },
  paidOut: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'warning', icon: Undo2 },
  reduced: { tone: 'warning', icon: Undo2 },
  deducted: { tone: 'neutral', icon: Info },
};

export function DonationExplanations({
  donation,
}: {
  donation: DonationDetailResponse;
}) {
  const { t } = useTranslation('give');
  const { formatCalendarDate, formatMoney } = useFormatters();

  return getExplanations(donation, Date.now()).map(({ name, date }) => {
    const values = {
      brand: donation.brand.name,
      ngo: donation.ngo.name,
      amount: formatMoney(donation.returnedAmount, donation.currency),
      date: date ? formatCalendarDate(date, undefined, 'full') : '',
    };
    return (
      <NoticeBanner
        key={name}
        {...APPEARANCES[name]}
        title={t(`explanations.${name}.title`, values)}
        message={t(`explanations.${name}.message`, values)}
      />
    );
  });
}
