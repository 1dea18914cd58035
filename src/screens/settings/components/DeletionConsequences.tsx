import Award from 'lucide-react-native/icons/award';
import Building from 'lucide-react-native/icons/building';
import Droplet from 'lucide-react-native/icons/droplet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedCard } from '../../../components/GroupedCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';

const GROUPS = [
  {
    heading: 'erased',
    tone: 'danger',
    items: [
      { name: 'profile', icon: UserRound },
      { name: 'certificates', icon: Award },
      { name: 'bookings', icon: Ticket },
      { name: 'blood', icon: Droplet },
    ],
  },
  {
    heading: 'kept',
    tone: 'success',
    items: [
      { name: 'donations', icon: HandHeart },
      { name: 'organisations', icon: Building },
    ],
  },
] as const;

export function DeletionConsequences() {
  const { t } = useTranslation('settings');

  return GROUPS.map(({ heading, tone, items }) => (
    <Fragment key={heading}>
      <SectionHeader title={t(`deletion.${heading}`)} />
      <GroupedCard>
        {items.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`deletion.items.${name}.title`)}
            subtitle={t(`deletion.items.${name}.description`)}
          />
        ))}
      </GroupedCard>
    </Fragment>
  ));
}
