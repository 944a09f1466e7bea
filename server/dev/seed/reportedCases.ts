import type {Calendar} from './calendar';
import {type CaseFields, type Seed, seedCase} from './caseSeeder';
import {getHome} from './register';

function listFirstSurveyorCases({
  getHoursAgo,
  getWorkingDaysAgo,
  getWorkingDaysAhead,
}: Calendar): CaseFields[] {
  return [
    {
      ...getHome(6, 'Weir Court'),
      hazardTypes: ['electrical'],
      emergency: true,
      reportedAt: getHoursAgo(16),
      reportedProblem: 'Water is dripping through the kitchen light fitting from the flat above.',
      tenantName: 'Dorothy Haigh',
      tenantPhone: '07700 900218',
      vulnerabilities: ['olderPerson'],
      appointmentAt: getWorkingDaysAhead(0, '09:30'),
    },
    {
      ...getHome(3, 'Fuller Street'),
      hazardTypes: ['mould'],
      reportedAt: getWorkingDaysAgo(3, '11:05'),
      reportedProblem: 'Mould on the bathroom ceiling comes back within a week of cleaning.',
      tenantName: 'Łukasz Wiśniewski',
      tenantPhone: '07700 900377',
      appointmentAt: getWorkingDaysAhead(0, '14:00'),
    },
    {
      ...getHome(17, 'Weir Court'),
      reportedAt: getWorkingDaysAgo(8, '15:40'),
      reportedProblem:
        'The bedroom windows run with water every morning and the curtains are mouldy.',
      tenantName: 'Chloe Barraclough',
      tenantPhone: '07700 900541',
      vulnerabilities: ['pregnancy'],
      appointmentAt: getWorkingDaysAhead(1, '10:00'),
    },
    {
      ...getHome(28, 'Curlew Rise'),
      hazardTypes: ['radon'],
      reportedAt: getWorkingDaysAgo(2, '09:50'),
      reportedProblem: 'A neighbour had a high radon result and the tenant has asked for a test.',
      tenantName: 'Siân Pritchard',
      tenantPhone: '07700 900164',
    },
    {
      ...getHome(9, 'Bobbin Close'),
      hazardTypes: ['asbestos'],
      reportedAt: getWorkingDaysAgo(4, '13:15'),
      reportedProblem: 'The textured ceiling on the landing has cracked and is flaking.',
      tenantName: 'Graham Sutcliffe',
      tenantPhone: '07700 900693',
      appointmentAt: getWorkingDaysAhead(2, '13:30'),
    },
    // Not in the register, so this case has no pin.
    {
      uprn: '999000987001',
      address: '2 Quarry Cottages, Millbeck, MB7 4XN',
      hazardTypes: ['damp', 'airQuality'],
      reportedAt: getWorkingDaysAgo(1, '16:20'),
      reportedProblem: 'A musty smell downstairs since moving in, and the air feels stale.',
      tenantName: 'Yusuf Rahman',
      tenantPhone: '07700 900825',
    },
  ];
}

function listSecondSurveyorCases({getWorkingDaysAgo, getWorkingDaysAhead}: Calendar): CaseFields[] {
  return [
    {
      ...getHome(55, 'Packhorse Way'),
      reportedAt: getWorkingDaysAgo(9, '10:30'),
      reportedProblem: 'Wallpaper is peeling off the chimney breast and feels wet.',
      tenantName: 'Irene Whitaker',
      tenantPhone: '07700 900452',
      vulnerabilities: ['olderPerson', 'disability'],
      appointmentAt: getWorkingDaysAhead(0, '11:00'),
    },
    {
      ...getHome(41, 'Shuttle Row'),
      hazardTypes: ['excessCold'],
      reportedAt: getWorkingDaysAgo(2, '08:45'),
      reportedProblem: 'The back bedroom never gets warm, even with the radiator on full.',
      tenantName: 'Daniel Osei',
      tenantPhone: '07700 900739',
    },
  ];
}

function listUnassignedCases({getHoursAgo, getWorkingDaysAgo}: Calendar): CaseFields[] {
  return [
    {
      ...getHome(22, 'Carding House'),
      hazardTypes: ['mould'],
      reportedAt: getHoursAgo(3),
      externalRef: 'REP-48213',
      reportedProblem: 'Mould inside the fitted wardrobe has spoiled clothes.',
      tenantName: 'Nadia Hussain',
      tenantPhone: '07700 900306',
    },
    {
      ...getHome(60, 'Dyehouse Fold'),
      hazardTypes: ['damp'],
      reportedAt: getWorkingDaysAgo(1, '12:10'),
      externalRef: 'REP-48177',
      reportedProblem: 'A brown patch on the landing ceiling grows after heavy rain.',
      tenantName: 'Peter Holroyd',
      tenantPhone: '07700 900958',
    },
  ];
}

/** Seeds the cases on which nothing has been recorded yet. */
export async function seedReportedCases(seed: Seed): Promise<void> {
  const {calendar, firstSurveyor, secondSurveyor} = seed;
  await Promise.all([
    ...listFirstSurveyorCases(calendar).map(fields => seedCase(seed, firstSurveyor, fields)),
    ...listSecondSurveyorCases(calendar).map(fields => seedCase(seed, secondSurveyor, fields)),
    ...listUnassignedCases(calendar).map(fields => seedCase(seed, null, fields)),
  ]);
}
