import {filterEvents, getActiveEvents} from '../eventQueries';
import type {CaseEventOfType} from '../events';
import {type Clock, isClockRunning} from './clock';
import {computeClocks} from './computeClocks';
import type {CaseClockInput} from './types';

/**
 * Returns the event that keeps the case closed, or null if the case is open. A push stores a
 * closure from a device that had not seen every duty, so a closure never hides a later duty, and
 * a closure as `completed` has no effect unless every duty was in fact complete.
 */
export function findEffectiveClosure(
  input: CaseClockInput,
  clocks: readonly Clock[],
): CaseEventOfType<'caseClosed'> | null {
  const events = getActiveEvents(input.events);
  const lastToggle = filterEvents(events, 'caseClosed', 'caseReopened', 'emergencyRaised').at(-1);
  if (lastToggle?.type !== 'caseClosed') {
    return null;
  }
  const clocksAtClosure = computeClocks({
    ...input,
    events: events.slice(0, events.indexOf(lastToggle)),
  });
  const hasLaterDuty = clocks.some(clock => !clocksAtClosure.some(({id}) => id === clock.id));
  const isPremature =
    lastToggle.closureType === 'completed' && [...clocksAtClosure, ...clocks].some(isClockRunning);
  return hasLaterDuty || isPremature ? null : lastToggle;
}
