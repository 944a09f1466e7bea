import {joinWithAnd} from '../../text';
import type {HazardType} from '../hazardTypes';

/** Each hazard as a tenant would say it, to complete "The hazard is …". */
const HAZARD_PHRASES: Record<HazardType, string> = {
  damp: 'damp',
  mould: 'mould',
  excessCold: 'excessive cold',
  asbestos: 'asbestos',
  airQuality: 'poor indoor air quality',
  radon: 'radon gas',
  excessHeat: 'excessive heat',
  lead: 'lead in paint or pipes',
  crowding: 'a lack of space',
  intruders: 'a risk of break-ins',
  lighting: 'poor lighting',
  noise: 'noise',
  domesticHygiene: 'a hygiene, drainage or pest problem',
  waterSupply: 'a problem with the water supply',
  fallsOnLevel: 'a risk of trips and slips',
  fallsOnStairs: 'a risk of falling on stairs or steps',
  fallsBetweenLevels: 'a risk of falling from a height',
  electrical: 'unsafe electrics',
  fire: 'a risk of fire or explosion',
  hotSurfaces: 'a risk of burns and scalds',
  collisions: 'a risk of being struck or trapped',
  structuralCollapse: 'a risk of part of the building falling',
};

const VENTILATION_ADVICE = 'If your extractor fans and window vents work, use them when you can.';
const FALLS_ADVICE = 'Avoid the unsafe area if you can, and keep it well lit and clear.';

const SAFETY_ADVICE: Partial<Record<HazardType, string[]>> = {
  damp: [VENTILATION_ADVICE, 'Do not use sockets, switches or lights that are wet.'],
  mould: [
    'If you can, sleep in a room without mould. This matters most for children, older people and anyone who is pregnant or unwell.',
    'Do not brush or scrape the mould, as this spreads it.',
    VENTILATION_ADVICE,
  ],
  excessCold: [
    'Spend your time in the warmest room, and tell us if you need temporary heaters.',
    'Never use a cooker, barbecue or outdoor heater to warm your home.',
  ],
  asbestos: ['Do not touch, drill, sand, sweep or vacuum the material or any dust from it.'],
  airQuality: [
    'Do not use any appliance that we have told you is unsafe.',
    'If you smell gas or a carbon monoxide alarm sounds, go outside and call 0800 111 999.',
  ],
  radon: ['Keep air bricks and vents clear, and leave any radon fan switched on.'],
  excessHeat: ['Close the curtains in sunny rooms, and drink plenty of water.'],
  fallsOnLevel: [FALLS_ADVICE],
  fallsOnStairs: [FALLS_ADVICE],
  fallsBetweenLevels: [FALLS_ADVICE],
  electrical: ['Do not touch or use damaged sockets, switches or wiring.'],
  fire: ['Keep your way out clear. If there is a fire, get out, stay out and call 999.'],
  structuralCollapse: ['Stay out of the affected area, and do not move any props or barriers.'],
};

const GENERAL_ADVICE = 'Keep children and pets away from the affected area.';

export function describeHazards(hazardTypes: readonly HazardType[]): string {
  return joinWithAnd(hazardTypes.map(hazardType => HAZARD_PHRASES[hazardType]));
}

export function listSafetyAdvice(hazardTypes: readonly HazardType[]): string[] {
  const specificAdvice = hazardTypes.flatMap(hazardType => SAFETY_ADVICE[hazardType] ?? []);
  return [...new Set(specificAdvice), GENERAL_ADVICE];
}
