import {createMoistureReading, createReading} from '@dewmark/domain';
import {useSession} from '../../../shared/hooks';
import {insertItem} from '../draft/surveyEdits';
import {useDraftEditor, useDraftState} from './useDraft';
import {useLimitCheck} from './useLimitCheck';
import {useRememberedInstrument} from './useRememberedInstrument';

const READING_KINDS = {
  reading: {field: 'readings', instrumentId: 'thermoHygrometer', createItem: createReading},
  moistureReading: {
    field: 'moistureReadings',
    instrumentId: 'moistureMeter',
    createItem: createMoistureReading,
  },
} as const;

/** Returns a function that adds a reading and opens it: inside its room on the Rooms step. */
export function useAddReading(kind: keyof typeof READING_KINDS) {
  const {field, instrumentId, createItem} = READING_KINDS[kind];
  const {createId} = useSession();
  const {editDraft, openStep} = useDraftEditor();
  const checkLimit = useLimitCheck();
  const {rememberedInstrument} = useRememberedInstrument(instrumentId);
  const step = useDraftState(({position}) => position.step);

  return function addReading(roomId: string, location?: string): void {
    if (!checkLimit(field)) {
      return;
    }
    const id = createId();
    // Existing readings, such as a correction's, may have been taken with another instrument.
    editDraft(record =>
      rememberedInstrument && record[field].length === 0
        ? insertItem('instrument', rememberedInstrument)(record)
        : record,
    );
    editDraft(record => insertItem(kind, createItem(record, {id, roomId, location}))(record));
    openStep(step, step === 'rooms' ? {itemId: roomId, childId: id} : {itemId: id});
  };
}
