import type { BloodRequestSummary, BloodType } from '../../api/generated';

export type FeedSection = 'own' | 'matches' | 'others' | 'all';

export interface FeedRow extends BloodRequestSummary {
  /** Set on the first row of each section. */
  section?: FeedSection;
}

/** Put the user's own open requests above the feed, and mark where each section starts. */
export function buildFeedRows(
  ownRequests: BloodRequestSummary[],
  feedRequests: BloodRequestSummary[],
  bloodType: BloodType,
): FeedRow[] {
  const requests = [
    ...ownRequests,
    ...feedRequests.filter(({ id }) => !ownRequests.some(own => own.id === id)),
  ];
  const sections = requests.map(request => getSection(request, bloodType));

  return requests.map((request, index) =>
    sections[index] === sections[index - 1]
      ? request
      : { ...request, section: sections[index] },
  );
}

function getSection(
  request: BloodRequestSummary,
  bloodType: BloodType,
): FeedSection {
  if (request.isOwn) {
    return 'own';
  }
  if (bloodType === 'unknown') {
    return 'all';
  }
  return request.isMatch ? 'matches' : 'others';
}
