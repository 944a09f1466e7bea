import {formatNumber, joinLabelParts} from '../../text';
import {getBand2026} from '../calculations';
import {BAND_2026_LABELS} from '../hazardScore';
import type {Band2026, HazardBand} from '../hazardScore';
import type {Assessment, ResultStatus, StatusTone} from './assessment';

export const DECISION_SUPPORT_NOTICE = {
  label: 'Decision support only',
  detail: 'Scores inform your judgement and are not a formal HHSRS assessment.',
} as const;

const BAND_TONES: Record<Band2026, StatusTone> = {
  high: 'danger',
  medium: 'warning',
  low: 'success',
};

/** Rounds down, so that 999.6, which is Medium, never reads as the 1,000 at which High starts. */
export function formatHazardScore(score: number): string {
  return formatNumber(Math.floor(score));
}

/** Returns both bands, as in "High · C". */
export function getHazardBandStatus(band: HazardBand): ResultStatus {
  const band2026 = getBand2026(band);
  return {label: joinLabelParts(BAND_2026_LABELS[band2026], band), tone: BAND_TONES[band2026]};
}

export function assessHazardBand(band: HazardBand): Assessment {
  const band2026 = getBand2026(band);
  const isSerious = band2026 === 'high';
  const category = `${BAND_2026_LABELS[band2026]} band, Category ${isSerious ? 1 : 2}`;
  return {
    label: isSerious ? `Serious: band ${band}` : `Band ${band}`,
    tone: BAND_TONES[band2026],
    detail: `${category}, on the scale in use since June 2026.`,
  };
}
