import {createMoistureReading, createReading} from '@dewmark/domain';
import {useSession} from '../../../shared/hooks';
import {insertItem} from '../draft/surveyEdits';
import type {ReadingKind} from '../draft/surveyItems';
import {useDraftEditor} from './useDraft';
import {useLimitCheck} from './useLimitCheck';
import {useRememberedInstrument} from './useRememberedInstrument';
import {useOpenReading} from './useSelection';

const READING_KINDS = {
  reading: {field: 'readings', instrumentId: 'thermoHygrometer', createItem: createReading},
  moistureReading: {
    field: 'moistureReadings',
    instrumentId: 'moistureMeter',
    createItem: createMoistureReading,
  },
} as const;

/** Returns a function that adds a reading and opens it. */
export function useAddReading(kind: ReadingKind) {
  const {field, instrumentId, createItem} = READING_KINDS[kind];
  const {createId} = useSession();
  const {editDraft} = useDraftEditor();
  const checkLimit = useLimitCheck();
  const {rememberedInstrument} = useRememberedInstrument(instrumentId);
  const openReading = useOpenReading();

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
    openReading(roomId, id);
  };
}
