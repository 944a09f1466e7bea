import type {Assessment} from './assessment';

const HEALTHY_MIN_TEMP_C = 19;

/** Coldest first. */
const COLD_LEVELS = [
  {belowTempC: 10, label: 'Hypothermia risk', tone: 'danger', risk: 'a risk of hypothermia'},
  {belowTempC: 16, label: 'Serious risk', tone: 'danger', risk: 'a serious risk to health'},
  {
    belowTempC: HEALTHY_MIN_TEMP_C,
    label: 'Some risk',
    tone: 'warning',
    risk: 'some risk to health',
  },
] as const;

export function assessRoomTemperature(airTempC: number): Assessment {
  const level = COLD_LEVELS.find(({belowTempC}) => airTempC < belowTempC);
  if (!level) {
    return {label: 'Warm enough', tone: 'success', detail: `At or above ${HEALTHY_MIN_TEMP_C} °C.`};
  }
  const {label, tone, belowTempC, risk} = level;
  return {label, tone, detail: `Below ${belowTempC} °C there is ${risk}.`};
}
