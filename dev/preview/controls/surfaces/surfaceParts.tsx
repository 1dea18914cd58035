import { artworkPaths } from '@damla/common/artworkPaths';
import moment from 'moment';
import { useCurrentTime } from '../../../../src/utils/useCurrentTime';

export function DropLogo() {
  return (
    <svg viewBox="0 0 48 48" aria-hidden>
      <path
        d={`${artworkPaths.drop} ${artworkPaths.dropHeart}`}
        fill="currentColor"
        fillRule="evenodd"
      />
    </svg>
  );
}

export function RemainingTime({
  endTime,
  language,
}: {
  endTime: number;
  language: string;
}) {
  const remainingMs = Math.max(0, endTime - useCurrentTime(1000));
  const dayCount = Math.floor(moment.duration(remainingMs).asDays());
  return dayCount > 0
    ? dayCount.toLocaleString(language, {
        style: 'unit',
        unit: 'day',
        unitDisplay: 'long',
      })
    : moment.utc(remainingMs).format('H:mm:ss');
}
