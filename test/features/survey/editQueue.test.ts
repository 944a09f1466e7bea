import type {SurveyRecord} from '@dewmark/domain';
import {createEditQueue} from '../../../src/features/survey/draft/editQueue';
import type {SurveyEdit} from '../../../src/features/survey/draft/surveyEdits';
import {addRoom, buildSurveyRecord, setReasons} from '../../support/builders';

function createTestQueue() {
  const records = {stored: buildSurveyRecord('case'), shown: null as SurveyRecord | null};
  const saveEdit = jest.fn(async (edit: SurveyEdit) => (records.stored = edit(records.stored)));
  const queue = createEditQueue({
    saveEdit,
    onSaved(storedRecord) {
      records.shown = queue.applyPendingEdits(storedRecord);
    },
    onStateChange() {},
  });
  return {queue, records, saveEdit};
}

test('shows an edit made during a save on top of the result of that save', async () => {
  const {queue, records} = createTestQueue();
  queue.enqueueEdit(setReasons('Mo'));
  const save = queue.flushEdits();

  queue.enqueueEdit(setReasons('Mou'));
  await save;

  expect(records.stored.conclusion.reasons).toBe('Mo');
  expect(records.shown?.conclusion.reasons).toBe('Mou');
  expect(queue.getSaveState()).toEqual({status: 'saving'});
});

test('saves the edits that accumulated in one call', async () => {
  const {queue, saveEdit} = createTestQueue();
  ['M', 'Mo', 'Mou'].map(setReasons).forEach(queue.enqueueEdit);

  await queue.flushEdits();
  await queue.flushEdits();

  expect(saveEdit).toHaveBeenCalledTimes(1);
});

test('applies an edit once when its first save failed', async () => {
  const {queue, records, saveEdit} = createTestQueue();
  saveEdit.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  queue.enqueueEdit(addRoom('Hall'));
  await expect(queue.flushEdits()).rejects.toThrow('SQLITE_FULL');

  await queue.flushEdits();

  expect(records.stored.rooms.map(room => room.name)).toEqual(['Bedroom', 'Hall']);
});
