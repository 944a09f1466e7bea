import fc from 'fast-check';
import {recomputeSurvey, removePhotos, removeRoom, removeUnreferencedPhotos} from '../../src';
import type {Observation, SurveyRecord} from '../../src';
import {
  buildObservation,
  buildPhoto,
  buildReading,
  buildRoom,
  buildScore,
  buildSurvey,
} from '../survey/builders';

/** `token` is unique to the edit, and `selector` chooses which existing item it applies to. */
type SurveyEdit = (survey: SurveyRecord, token: string, selector: number) => Partial<SurveyRecord>;

function formatValue(token: string): string {
  return `<${token}>`;
}

/** Returns every text value that an edit wrote, anywhere within `value`. */
export function listWrittenValues(value: unknown): string[] {
  return JSON.stringify(value).match(/<[\w-]+>/g) ?? [];
}

function selectItems<Item>(items: Item[], selector: number): Item[] {
  return items.filter((_, index) => index === selector % items.length);
}

function updateItem<Item>(items: Item[], selector: number, fields: Partial<Item>): Item[] {
  const [selected] = selectItems(items, selector);
  return items.map(item => (item === selected ? {...item, ...fields} : item));
}

function removeItem<Item>(items: Item[], selector: number): Item[] {
  const [selected] = selectItems(items, selector);
  return items.filter(item => item !== selected);
}

function updateObservations(
  {rooms}: SurveyRecord,
  selector: number,
  update: (observations: Observation[]) => Observation[],
) {
  const observations = selectItems(rooms, selector).flatMap(room => room.observations);
  return {rooms: updateItem(rooms, selector, {observations: update(observations)})};
}

const EDITS: Record<string, SurveyEdit> = {
  addRoom: ({rooms}, id) => ({rooms: [...rooms, buildRoom({id, name: formatValue(id)})]}),
  renameRoom: ({rooms}, token, selector) => ({
    rooms: updateItem(rooms, selector, {name: formatValue(token)}),
  }),
  removeRoom: (survey, _token, selector) =>
    selectItems(survey.rooms, selector)
      .map(room => room.id)
      .reduce(removeRoom, survey),
  addObservation: (survey, id, selector) => ({
    ...updateObservations(survey, selector, observations => [
      ...observations,
      buildObservation({id, note: formatValue(id), photoIds: [id]}),
    ]),
    photos: [...survey.photos, buildPhoto({id})],
  }),
  editObservation: (survey, token, selector) =>
    updateObservations(survey, selector, items =>
      updateItem(items, selector, {note: formatValue(token)}),
    ),
  removeObservation: (survey, _token, selector) =>
    updateObservations(survey, selector, items => removeItem(items, selector)),
  addReading: ({rooms, readings, photos}, id, selector) => ({
    readings: [
      ...readings,
      ...selectItems(rooms, selector).map(room =>
        buildReading({id, roomId: room.id, location: formatValue(id), photoIds: [id]}),
      ),
    ],
    photos: [...photos, buildPhoto({id})],
  }),
  editReading: ({readings}, token, selector) => ({
    readings: updateItem(readings, selector, {location: formatValue(token), rhPct: 50 + selector}),
  }),
  removeReading: ({readings}, _token, selector) => ({readings: removeItem(readings, selector)}),
  editCaption: ({photos}, token, selector) => ({
    photos: updateItem(photos, selector, {caption: formatValue(token)}),
  }),
  removePhoto: (survey, _token, selector) =>
    removePhotos(
      survey,
      selectItems(survey.photos, selector).map(photo => photo.id),
    ),
  replaceScore: (_survey, id) => ({
    hazardScores: [buildScore({id, justification: formatValue(id)})],
  }),
  editReasons: ({conclusion}, token) => ({
    conclusion: {...conclusion, reasons: formatValue(token)},
  }),
};

const editSequences = fc.array(fc.tuple(fc.constantFrom(...Object.values(EDITS)), fc.nat(5)), {
  maxLength: 12,
  size: 'max',
});

function applyEdits(
  survey: SurveyRecord,
  side: string,
  edits: [SurveyEdit, number][],
): SurveyRecord {
  return edits.reduce((current, [edit, selector], index) => {
    const edited = {...current, ...edit(current, `${side}-${index}`, selector)};
    return recomputeSurvey(removeUnreferencedPhotos(edited));
  }, survey);
}

/** A base survey and two copies of it that were edited independently. */
export const divergedSurveys = fc
  .tuple(editSequences, editSequences, editSequences)
  .map(([baseEdits, localEdits, serverEdits]) => {
    const base = applyEdits(buildSurvey(), 'base', baseEdits);
    return {
      base,
      local: applyEdits(base, 'local', localEdits),
      server: applyEdits(base, 'server', serverEdits),
    };
  });
