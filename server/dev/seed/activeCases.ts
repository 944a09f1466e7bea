import {randomUUID} from 'node:crypto';
import {convertToLondonDate, createCorrection, type SurveyRecord} from '@dewmark/domain';
import {type Seed, seedCase} from './caseSeeder';
import {getHome} from './register';
import {CONDENSATION_FINDINGS, PENETRATING_DAMP_FINDINGS} from './surveyFindings';

function buildAreaCorrection(survey: SurveyRecord, correctedAt: string): SurveyRecord {
  const reason = 'Bedroom 2 area re-measured with the wardrobe moved';
  return {
    ...createCorrection(survey, {id: randomUUID(), reason, startedAt: correctedAt}),
    finalisedAt: correctedAt,
    rooms: survey.rooms.map(room =>
      room.name === 'Bedroom 2'
        ? {...room, observations: room.observations.map(item => ({...item, areaM2: 2.6}))}
        : room,
    ),
  };
}

async function seedCorrectedCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo} = seed.calendar;
  const {addEvent, addInvestigation, sealSurvey} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(14, 'Alder Road'),
    reportedAt: getWorkingDaysAgo(11, '09:20'),
    reportedProblem: 'Black mould behind the wardrobe in the child’s bedroom. Child has asthma.',
    tenantName: 'Amina Begum',
    tenantPhone: '07700 900412',
    vulnerabilities: ['youngChild', 'respiratoryCondition'],
  });
  await addEvent(getWorkingDaysAgo(5, '10:20'), {type: 'accessAttempted', result: 'cardLeft'});
  await addEvent(getWorkingDaysAgo(4, '09:05'), {
    type: 'contactLogged',
    result: 'appointmentAgreed',
    note: 'Mornings are best, after the school run.',
  });
  const survey = await addInvestigation(getWorkingDaysAgo(2, '11:40'), CONDENSATION_FINDINGS);
  const correctedAt = getWorkingDaysAgo(1, '14:05');
  await sealSurvey(correctedAt, buildAreaCorrection(survey, correctedAt));
}

async function seedNoAccessCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo, getWorkingDaysAhead} = seed.calendar;
  const {addEvent} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(82, 'Tenter Lane'),
    hazardTypes: ['excessCold'],
    reportedAt: getWorkingDaysAgo(11, '14:30'),
    reportedProblem: 'Two storage heaters have stopped working and the living room is very cold.',
    tenantName: 'Kevin Marsden',
    tenantPhone: '07700 900587',
    appointmentAt: getWorkingDaysAhead(0, '11:30'),
  });
  await addEvent(getWorkingDaysAgo(7, '13:45'), {type: 'accessAttempted', result: 'cardLeft'});
  await addEvent(getWorkingDaysAgo(3, '09:10'), {type: 'accessAttempted', result: 'noAnswer'});
  await addEvent(getWorkingDaysAgo(1, '16:00'), {
    type: 'contactLogged',
    result: 'appointmentAgreed',
    note: 'The tenant had been staying with his daughter.',
  });
}

async function seedSurveyedCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo} = seed.calendar;
  const {addSurvey} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(37, 'Shuttle Row'),
    reportedAt: getWorkingDaysAgo(5, '10:15'),
    reportedProblem: 'The kitchen wall is wet to the touch whenever it rains.',
    tenantName: 'Joanne Firth',
    tenantPhone: '07700 900271',
  });
  await addSurvey(getWorkingDaysAgo(1, '15:50'), PENETRATING_DAMP_FINDINGS);
}

async function seedOverdueWorkCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo} = seed.calendar;
  const {addEvent, addSummary, addInvestigation} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(11, 'Carding House'),
    reportedAt: getWorkingDaysAgo(18, '08:55'),
    reportedProblem: 'Mould in both the bedroom and the bathroom. The fan has stopped.',
    tenantName: 'Marian Popescu',
    tenantPhone: '07700 900634',
    vulnerabilities: ['weakenedImmunity'],
  });
  const survey = await addInvestigation(getWorkingDaysAgo(7, '10:45'), CONDENSATION_FINDINGS);
  await addSummary(getWorkingDaysAgo(6, '09:30'), 'electronic');
  await addEvent(
    getWorkingDaysAgo(6, '15:10'),
    {type: 'surveyApproved', surveyId: survey.id},
    seed.lead,
  );
}

async function seedPreventativeWorkCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo} = seed.calendar;
  const {addEvent, addSummary, addInvestigation} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(45, 'Dyehouse Fold'),
    hazardTypes: ['damp'],
    reportedAt: getWorkingDaysAgo(18, '11:25'),
    reportedProblem: 'Plaster is crumbling at the bottom of the kitchen wall.',
    tenantName: 'Stuart Ackroyd',
    tenantPhone: '07700 900149',
  });
  const survey = await addInvestigation(getWorkingDaysAgo(12, '14:20'), PENETRATING_DAMP_FINDINGS);
  await addSummary(getWorkingDaysAgo(12, '14:35'), 'handedOver');
  const completedAt = getWorkingDaysAgo(9, '12:00');
  for (const [index, {id, kind}] of survey.conclusion.workItems.entries()) {
    await addEvent(completedAt, {
      type: 'workItemUpdated',
      workItemId: id,
      contractor: 'Millbeck Property Services',
      orderReference: `WO-${20_931 + index}`,
      completedDate: kind === 'safety' ? convertToLondonDate(completedAt) : null,
    });
  }
  await addEvent(completedAt, {type: 'safetyWorkCompleted', note: 'Wall treated and drying.'});
  await addEvent(getWorkingDaysAgo(8, '10:00'), {
    type: 'preventativeWorkArranged',
    note: 'Roofer booked. Scaffolding is needed.',
  });
}

async function seedNoHazardCase(seed: Seed): Promise<void> {
  const {getWorkingDaysAgo} = seed.calendar;
  const {addEvent, addSummary} = await seedCase(seed, seed.firstSurveyor, {
    ...getHome(70, 'Packhorse Way'),
    hazardTypes: ['damp'],
    reportedAt: getWorkingDaysAgo(9, '15:05'),
    reportedProblem: 'A stain on the hall ceiling beside the light, noticed while decorating.',
    emergency: true,
    tenantName: 'Beverley Shaw',
    tenantPhone: '07700 900786',
  });
  await addEvent(getWorkingDaysAgo(9, '16:40'), {
    type: 'emergencyCleared',
    reason: 'The duty electrician found the ceiling and the light fitting dry.',
  });
  await addEvent(getWorkingDaysAgo(3, '12:30'), {
    type: 'investigationCompleted',
    outcome: 'noHazard',
    findings: 'The stain is dry and comes from a bath leak that was repaired last year.',
  });
  await addSummary(getWorkingDaysAgo(2, '09:15'), 'firstClassPost');
}

/** Seeds the first surveyor's open cases that have events or surveys. */
export async function seedActiveCases(seed: Seed): Promise<void> {
  await Promise.all([
    seedCorrectedCase(seed),
    seedNoAccessCase(seed),
    seedSurveyedCase(seed),
    seedOverdueWorkCase(seed),
    seedPreventativeWorkCase(seed),
    seedNoHazardCase(seed),
  ]);
}
