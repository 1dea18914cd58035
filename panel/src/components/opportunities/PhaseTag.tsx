import type { Tone } from '@damla/common/palette';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '../StatusTag';
import {
  getPhase,
  type Opportunity,
  type OpportunityPhase,
} from './opportunity';

const TONES: Record<OpportunityPhase, Tone> = {
  open: 'brand',
  checkinOpen: 'success',
  full: 'success',
  closed: 'warning',
  ended: 'neutral',
  cancelled: 'danger',
};

export function PhaseTag({ opportunity }: { opportunity: Opportunity }) {
  const { t } = useTranslation('opportunities');
  const phase = getPhase(opportunity);
  return <StatusTag tone={TONES[phase]}>{t(`phases.${phase}`)}</StatusTag>;
}
