import type { RecipientGroup } from '../../api/generated';
import { isListing, type Opportunity } from '../opportunities/opportunity';

interface RecipientOption {
  group: RecipientGroup;
  count?: number;
  isDefault?: boolean;
}

export function listRecipientOptions(
  opportunity: Opportunity,
): RecipientOption[] {
  if (isListing(opportunity)) {
    const { filled, completedCount, pendingCount } = opportunity;
    return [
      { group: 'accepted', count: filled - completedCount, isDefault: true },
      { group: 'pending', count: pendingCount },
      { group: 'completed', count: completedCount },
      { group: 'rejected' },
    ];
  }
  const { registeredCount, checkedInCount, waitlistedCount } = opportunity;
  return [
    {
      group: 'not_arrived',
      count: registeredCount - checkedInCount,
      isDefault: true,
    },
    { group: 'checked_in', count: checkedInCount, isDefault: true },
    { group: 'waitlisted', count: waitlistedCount },
  ];
}
