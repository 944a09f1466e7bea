import type {HazardType} from '@dewmark/domain';
import {type Seed, seedCase} from './caseSeeder';
import {getHome, STREET_NAMES} from './register';
import {
  CONDENSATION_FINDINGS,
  PENETRATING_DAMP_FINDINGS,
  type SurveyFindings,
} from './surveyFindings';

const CASE_COUNT = 40;
/** Twelve weeks, less the longest time from a report to its investigation. */
const OLDEST_INVESTIGATION_WORKING_DAYS_AGO = 52;
const NEWEST_INVESTIGATION_WORKING_DAYS_AGO = 4;

/** `findings` is null where the investigation finds no hazard. */
const REPORTS: {
  hazardTypes: HazardType[];
  reportedProblem: string;
  emergency?: boolean;
  findings: SurveyFindings | null;
}[] = [
  {
    hazardTypes: ['damp', 'mould'],
    reportedProblem: 'Black mould in the corner of the back bedroom.',
    findings: CONDENSATION_FINDINGS,
  },
  {
    hazardTypes: ['damp'],
    reportedProblem: 'The kitchen wall is wet around the sockets after rain.',
    emergency: true,
    findings: PENETRATING_DAMP_FINDINGS,
  },
  {hazardTypes: ['excessCold'], reportedProblem: 'A draught from the front door.', findings: null},
  {
    hazardTypes: ['mould'],
    reportedProblem: 'Mould around the bathroom window.',
    findings: CONDENSATION_FINDINGS,
  },
  {hazardTypes: ['damp'], reportedProblem: 'A mark has appeared on the ceiling.', findings: null},
  {
    hazardTypes: ['damp', 'mould'],
    reportedProblem: 'Mould behind the kitchen units.',
    findings: PENETRATING_DAMP_FINDINGS,
  },
  {
    hazardTypes: ['asbestos'],
    reportedProblem: 'Old floor tiles found under the carpet.',
    findings: null,
  },
];
const FORENAMES = ['Alice', 'Bilal', 'Carol', 'Derek', 'Ewa', 'Farah', 'Gordon', 'Hannah', 'Imran'];
const SURNAMES = ['Booth', 'Clegg', 'Dyson', 'Iqbal', 'Nowak', 'Okoro', 'Sykes', 'Walsh'];
/** In working days. Those over 10 and over 5 are missed deadlines. */
const INVESTIGATION_DURATIONS = [4, 7, 6, 9, 3, 8, 12, 5, 10, 6, 7];
const SAFETY_WORK_DURATIONS = [3, 2, 4, 5, 3, 4, 2, 5, 7, 3, 4, 3];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function seedClosedCase(seed: Seed, index: number): Promise<void> {
  const {findings, ...report} = getCyclicItem(REPORTS, index);
  const spanDays = OLDEST_INVESTIGATION_WORKING_DAYS_AGO - NEWEST_INVESTIGATION_WORKING_DAYS_AGO;
  const investigatedDaysAgo =
    NEWEST_INVESTIGATION_WORKING_DAYS_AGO + Math.round((index * spanDays) / CASE_COUNT);
  /** `dayOffset` counts working days from the investigation. */
  const getInstant = (dayOffset: number, time: string) =>
    seed.calendar.getWorkingDaysAgo(investigatedDaysAgo - dayOffset, time);

  const reportOffset = -getCyclicItem(INVESTIGATION_DURATIONS, index);
  const {addEvent, addSummary, addInvestigation} = await seedCase(seed, seed.secondSurveyor, {
    ...report,
    ...getHome(1 + ((index * 7) % 23), getCyclicItem(STREET_NAMES, index)),
    reportedAt: getInstant(reportOffset, '10:10'),
    externalRef: `REP-${47_900 - index * 37}`,
    tenantName: `${getCyclicItem(FORENAMES, index)} ${getCyclicItem(SURNAMES, index)}`,
    tenantPhone: `07700 900${100 + index * 19}`,
  });

  if (report.emergency) {
    await addEvent(getInstant(reportOffset, '14:30'), {
      type: 'emergencyActionCompleted',
      note: 'The electrician isolated the sockets.',
    });
  }

  const workDays = getCyclicItem(SAFETY_WORK_DURATIONS, index);
  if (findings) {
    await addInvestigation(getInstant(0, '11:30'), findings);
    await addSummary(getInstant(1, '09:40'), 'firstClassPost');
    await addEvent(getInstant(workDays, '13:00'), {type: 'safetyWorkCompleted'});
    await addEvent(getInstant(workDays, '15:30'), {type: 'preventativeWorkCompleted'});
  } else {
    await addEvent(getInstant(0, '11:30'), {
      type: 'investigationCompleted',
      outcome: 'noHazard',
      findings: 'Nothing was found that puts the household at risk.',
    });
    await addSummary(getInstant(1, '09:40'), 'electronic');
  }
  const reason = findings ? 'Work checked and the tenant is satisfied.' : 'No work was needed.';
  await addEvent(getInstant(workDays, '16:30'), {type: 'caseClosed', reason}, seed.lead);
}

/** Seeds about twelve weeks of the second surveyor's finished work. */
export async function seedClosedCases(seed: Seed): Promise<void> {
  await Promise.all(Array.from({length: CASE_COUNT}, (_, index) => seedClosedCase(seed, index)));
}
