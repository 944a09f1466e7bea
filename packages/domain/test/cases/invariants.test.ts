import fc from 'fast-check';
import {addCalendarDays, type CaseEventRecord, findNextMilestone} from '../../src';
import {
  buildClearance,
  buildClosure,
  buildEmergency,
  buildInvestigation,
  buildNoteEvent,
  buildReopening,
  buildSummary,
  buildVoid,
  buildWaiver,
  getCaseState,
  PREVENTATIVE_ITEM,
  SAFETY_ITEM,
} from './builders';

const EVENT_BUILDERS: ((time: string) => CaseEventRecord)[] = [
  buildEmergency,
  buildClearance,
  buildInvestigation,
  buildSummary,
  buildClosure,
  buildReopening,
  time => buildClosure(time, 'duplicate'),
  time => buildWaiver(time, 'summary:case-1'),
  time => buildInvestigation(time, {outcome: 'noHazard'}),
  time => buildInvestigation(time, {outcome: 'emergencyHazard', needsFurtherInvestigation: true}),
  time => buildInvestigation(time, {workItems: [SAFETY_ITEM, PREVENTATIVE_ITEM]}),
  time => buildNoteEvent('emergencyActionCompleted', time),
  time => buildNoteEvent('safetyWorkCompleted', time),
  time => buildNoteEvent('preventativeWorkArranged', time),
  time => buildNoteEvent('preventativeWorkStarted', time),
  time => buildNoteEvent('inspectionRequested', time),
  time => buildNoteEvent('materialChangeReported', time),
];

const LATER_DATE = '2027-01-20';
const RUN_OPTIONS = {seed: 1, numRuns: 500};

const eventBuilder = fc.constantFrom(...EVENT_BUILDERS);
// Dates run from before the report to after `now`, in any order of arrival.
const anyEvent = fc
  .tuple(eventBuilder, fc.nat(14))
  .map(([buildEvent, dayCount]) => buildEvent(addCalendarDays('2027-01-02', dayCount)));
const anyHistory = fc.array(anyEvent, {maxLength: 15, size: 'max'});

function listMilestoneIds(events: CaseEventRecord[]): string[] {
  return getCaseState(events).milestones.map(({id}) => id);
}

test('milestone ids are unique', () => {
  const property = fc.property(anyHistory, events => {
    const ids = listMilestoneIds(events);

    expect([...new Set(ids)]).toEqual(ids);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a later event keeps every existing milestone id', () => {
  const property = fc.property(anyHistory, eventBuilder, (events, buildEvent) => {
    const laterIds = listMilestoneIds([...events, buildEvent(LATER_DATE)]);

    expect(laterIds).toEqual(expect.arrayContaining(listMilestoneIds(events)));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a voided event has no effect', () => {
  const property = fc.property(anyEvent, anyHistory, (mistake, events) => {
    expect(getCaseState([mistake, ...events, buildVoid(mistake)])).toEqual(getCaseState(events));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a new emergency is always the next milestone, even if a closure follows it', () => {
  const property = fc.property(anyHistory, events => {
    const state = getCaseState([...events, buildEmergency(LATER_DATE), buildClosure(LATER_DATE)]);

    expect(findNextMilestone(state.milestones)?.kind).toBe('emergency');
    expect(state.status).not.toBe('closed');
  });
  fc.assert(property, RUN_OPTIONS);
});
