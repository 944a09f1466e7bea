import {formatNumber, formatQuantity} from '../../text';
import type {AirQualityMeasurement} from '../measurements';
import type {Assessment} from './assessment';

/** The molar mass of CO divided by the molar volume at 25 °C and 101.325 kPa. */
const CO_MG_PER_M3_PER_PPM = 28.01 / 24.45;

const WELL_VENTILATED_BELOW_PPM = 800;
const POORLY_VENTILATED_ABOVE_PPM = 1500;

/** A shorter measurement counts as this long, so that a high spot value of CO is never excused. */
const MIN_DURATION_MINUTES = 15;

interface Guideline {
  periodName: string;
  periodMinutes: number;
  limit: number;
}

/** WHO 2000, and WHO 2021 for 24 hours, in mg/m³. Shortest period first. */
const CO_GUIDELINES: readonly Guideline[] = [
  {periodName: '15-minute', periodMinutes: 15, limit: 100},
  {periodName: '30-minute', periodMinutes: 30, limit: 60},
  {periodName: '1-hour', periodMinutes: 60, limit: 30},
  {periodName: '8-hour', periodMinutes: 480, limit: 10},
  {periodName: '24-hour', periodMinutes: 1440, limit: 4},
];

/** WHO 2021, in µg/m³. Shortest period first. */
const PM25_GUIDELINES: readonly Guideline[] = [
  {periodName: '24-hour', periodMinutes: 1440, limit: 15},
  {periodName: 'annual', periodMinutes: 525_600, limit: 5},
];

export function convertCoToMgPerM3(ppm: number): number {
  return ppm * CO_MG_PER_M3_PER_PPM;
}

function convertCoToPpm(mgPerM3: number): number {
  return mgPerM3 / CO_MG_PER_M3_PER_PPM;
}

function formatCoLimit(limit: number): string {
  return `${formatNumber(convertCoToPpm(limit), 1)} ppm (${limit} mg/m³)`;
}

function assessCo2(ppm: number): Assessment {
  const lowerLevel = formatQuantity(WELL_VENTILATED_BELOW_PPM, 'ppm');
  const upperLevel = formatQuantity(POORLY_VENTILATED_ABOVE_PPM, 'ppm');
  const detail = `An occupied room is well ventilated below ${lowerLevel} and poorly above ${upperLevel}.`;
  if (ppm > POORLY_VENTILATED_ABOVE_PPM) {
    return {label: 'Poorly ventilated', tone: 'danger', detail};
  }
  return ppm < WELL_VENTILATED_BELOW_PPM
    ? {label: 'Well ventilated', tone: 'success', detail}
    : {label: 'Ventilation could improve', tone: 'warning', detail};
}

function assessExposure(
  concentration: number,
  durationMinutes: number | null,
  guidelines: readonly Guideline[],
  formatLimit: (limit: number) => string,
): Assessment {
  const exceeded = guidelines.find(({limit}) => concentration > limit);
  if (!exceeded) {
    return {
      label: 'Within guidance',
      tone: 'success',
      detail: 'Within the WHO guideline for any length of time.',
    };
  }
  const guideline = `the WHO ${exceeded.periodName} guideline of ${formatLimit(exceeded.limit)}`;
  return Math.max(durationMinutes ?? 0, MIN_DURATION_MINUTES) >= exceeded.periodMinutes
    ? {label: 'Above guidance', tone: 'danger', detail: `Above ${guideline}.`}
    : {
        label: 'High if it continues',
        tone: 'warning',
        detail: `Above ${guideline}, but measured over a shorter time.`,
      };
}

/** Compares a mean concentration with the guidance for the time over which it was measured. */
export function assessAirQuality({
  pollutant,
  concentration,
  durationMinutes,
}: Pick<
  AirQualityMeasurement,
  'pollutant' | 'concentration' | 'durationMinutes'
>): Assessment | null {
  if (concentration === null) {
    return null;
  }
  switch (pollutant) {
    case 'co2':
      return assessCo2(concentration);
    case 'co':
      return assessExposure(
        convertCoToMgPerM3(concentration),
        durationMinutes,
        CO_GUIDELINES,
        formatCoLimit,
      );
    case 'pm25':
      return assessExposure(
        concentration,
        durationMinutes,
        PM25_GUIDELINES,
        limit => `${limit} µg/m³`,
      );
  }
}
