import type {SurveyRecord} from '../types';
import {assignFields, filterItems, mapItems} from './immutable';

/** Returns the ids of the photos that checks, observations, readings and materials refer to. */
export function getReferencedPhotoIds(survey: SurveyRecord): Set<string> {
  const owners = [
    ...survey.propertyChecks,
    ...survey.rooms.flatMap(room => room.observations),
    ...survey.readings,
    ...survey.asbestosMaterials,
  ];
  return new Set(owners.flatMap(owner => owner.photoIds));
}

export function removeUnreferencedPhotos(survey: SurveyRecord): SurveyRecord {
  const referencedIds = getReferencedPhotoIds(survey);
  return assignFields(survey, {
    photos: filterItems(survey.photos, photo => referencedIds.has(photo.id)),
  });
}

/** Removes the photos' metadata and every reference to them. */
export function removePhotos(survey: SurveyRecord, photoIds: readonly string[]): SurveyRecord {
  const removedIds = new Set(photoIds);

  function removeReferences<Owner extends {photoIds: string[]}>(owner: Owner): Owner {
    const keptIds = filterItems(owner.photoIds, photoId => !removedIds.has(photoId));
    return keptIds === owner.photoIds ? owner : {...owner, photoIds: keptIds};
  }

  return assignFields(survey, {
    propertyChecks: mapItems(survey.propertyChecks, removeReferences),
    rooms: mapItems(survey.rooms, room =>
      assignFields(room, {observations: mapItems(room.observations, removeReferences)}),
    ),
    readings: mapItems(survey.readings, removeReferences),
    asbestosMaterials: mapItems(survey.asbestosMaterials, removeReferences),
    photos: filterItems(survey.photos, photo => !removedIds.has(photo.id)),
  });
}
