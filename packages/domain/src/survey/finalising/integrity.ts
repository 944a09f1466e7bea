import {LIMITS} from '../../limits';
import {countUtf8Bytes, formatNumber} from '../../text';
import type {Photo} from '../photo';
import type {SurveyRecord, SurveyStep} from '../types';
import type {MissingItem} from './missingItem';
import {listSurveyItems} from './surveyItems';
import type {SurveyItem} from './surveyItems';

function formatByteLimit(byteCount: number): string {
  return `${byteCount / 1024 ** 2} MB`;
}

function listProblems(
  {roomId, photoIds = [], note = ''}: SurveyItem,
  roomIds: ReadonlySet<string>,
  photosById: ReadonlyMap<string, Photo>,
): string[] {
  const photos = photoIds.flatMap(photoId => photosById.get(photoId) ?? []);
  const problems: string[] = [];
  if (roomId !== undefined && !roomIds.has(roomId)) {
    problems.push('belongs to a room that is no longer in the survey');
  }
  if (photos.length < photoIds.length) {
    problems.push('has a photo that is no longer in the survey');
  }
  if (photos.some(photo => photo.byteCount > LIMITS.photoBytes)) {
    problems.push(`has a photo over the limit of ${formatByteLimit(LIMITS.photoBytes)}`);
  }
  if (note.length > LIMITS.noteLength) {
    problems.push(`has text over the limit of ${formatNumber(LIMITS.noteLength)} characters`);
  }
  return problems;
}

/** Finds dangling references, and photos and notes over their limits. */
export function findInvalidItems(survey: SurveyRecord): MissingItem[] {
  const roomIds = new Set(survey.rooms.map(room => room.id));
  const photosById = new Map(survey.photos.map(photo => [photo.id, photo]));
  return listSurveyItems(survey).flatMap(item =>
    listProblems(item, roomIds, photosById).map(problem => ({
      step: item.step,
      itemId: item.itemId,
      message: `${item.name} ${problem}`,
    })),
  );
}

function checkCount(step: SurveyStep, noun: string, count: number, limit: number): MissingItem[] {
  const message = `A survey can hold ${limit} ${noun}. Remove ${formatNumber(count - limit)}`;
  return count > limit ? [{step, itemId: null, message}] : [];
}

function checkByteCount(survey: SurveyRecord): MissingItem[] {
  if (countUtf8Bytes(JSON.stringify(survey)) <= LIMITS.surveyBytes) {
    return [];
  }
  const limit = formatByteLimit(LIMITS.surveyBytes);
  return [
    {
      step: 'review',
      itemId: null,
      message: `A survey can hold ${limit} of text. Shorten the longest notes`,
    },
  ];
}

export function findExceededLimits(survey: SurveyRecord): MissingItem[] {
  return [
    ...checkCount('rooms', 'rooms', survey.rooms.length, LIMITS.roomsPerSurvey),
    ...checkCount('readings', 'readings', survey.readings.length, LIMITS.readingsPerSurvey),
    ...checkCount(
      'readings',
      'moisture readings',
      survey.moistureReadings.length,
      LIMITS.readingsPerSurvey,
    ),
    ...checkCount('readings', 'photos', survey.photos.length, LIMITS.photosPerSurvey),
    ...checkByteCount(survey),
  ];
}
