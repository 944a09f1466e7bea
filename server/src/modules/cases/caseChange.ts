import type {ClockDefaults} from '@dewmark/domain';
import type {Signer} from '../../crypto/signer';
import type {PipelinedTransaction} from '../../db/pipelinedTransaction';
import type {CaseReader} from './loadCases';
import type {Case} from './schemas';

/** The environment of one `changeCase` transaction. `database` is that transaction. */
export interface CaseChange extends CaseReader {
  /** The organisation's current defaults, which apply to a new case only. */
  clockDefaults: ClockDefaults;
  signer: Signer;
  /** Adds a statement that commits with the case. */
  addWrite: PipelinedTransaction['addWrite'];
}

/** Returns the input of the domain's clock and event rules. */
export function buildClockInput({bankHolidays, now}: CaseReader, caseCopy: Case) {
  const {events, clockDefaults} = caseCopy;
  return {caseRecord: caseCopy, events, clockDefaults, bankHolidays, now};
}
