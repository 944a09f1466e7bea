import {HAZARD_LABELS} from '../../cases/hazardTypes';
import {joinLabelParts} from '../../text';
import {PROPERTY_CHECK_LABELS} from '../context';
import {getLocationName, getRoomName, nameRoomItems} from '../itemNames';
import type {SurveyRecord} from '../types';
import {CONCLUSION_ITEM_ID} from './missingItem';
import type {MissingItem} from './missingItem';

/** An item's references and free text, with the name and wizard position to report it under. */
export interface SurveyItem extends Pick<MissingItem, 'step' | 'itemId'> {
  name: string;
  roomId?: string;
  photoIds?: readonly string[];
  note?: string;
}

function listRoomItems({rooms, readings, moistureReadings}: SurveyRecord): SurveyItem[] {
  return [
    ...rooms.flatMap(room =>
      room.observations.map<SurveyItem>((observation, index) => ({
        step: 'rooms',
        itemId: room.id,
        name: joinLabelParts(getRoomName(room), getLocationName(observation, 'Observation', index)),
        photoIds: observation.photoIds,
        note: observation.note,
      })),
    ),
    ...nameRoomItems(rooms, readings, 'Reading').map<SurveyItem>(({item, name}) => ({
      step: 'readings',
      itemId: item.id,
      name,
      roomId: item.roomId,
      photoIds: item.photoIds,
    })),
    ...nameRoomItems(rooms, moistureReadings, 'Moisture reading').map<SurveyItem>(
      ({item, name}) => ({step: 'readings', itemId: item.id, name, roomId: item.roomId}),
    ),
  ];
}

function listHazardItems(survey: SurveyRecord): SurveyItem[] {
  const items = [
    ...survey.hazardScores.map(score => ({
      itemId: score.hazard,
      name: HAZARD_LABELS[score.hazard],
      note: score.justification,
    })),
    ...survey.asbestosMaterials.map((material, index) => ({
      itemId: 'asbestos',
      name: joinLabelParts(HAZARD_LABELS.asbestos, getLocationName(material, 'Material', index)),
      photoIds: material.photoIds,
    })),
    ...survey.roomTemperatures.map(({roomId}) => ({
      itemId: 'excessCold',
      name: 'A room temperature',
      roomId,
    })),
    {itemId: CONCLUSION_ITEM_ID, name: 'The conclusion', note: survey.conclusion.reasons},
    ...survey.conclusion.workItems.map((workItem, index) => ({
      itemId: CONCLUSION_ITEM_ID,
      name: `Work item ${index + 1}`,
      note: workItem.description,
    })),
  ];
  return items.map(item => ({...item, step: 'hazards'}));
}

/** Lists every item that refers to a room or a photo, or holds free text. */
export function listSurveyItems(survey: SurveyRecord): SurveyItem[] {
  return [
    ...survey.propertyChecks.map<SurveyItem>(({id, photoIds, note}) => ({
      step: 'property',
      itemId: id,
      name: PROPERTY_CHECK_LABELS[id],
      photoIds,
      note,
    })),
    ...listRoomItems(survey),
    ...listHazardItems(survey),
  ];
}
