import {listRoomLocations, LOCATION_PRESETS} from '@dewmark/domain';
import type {IconName} from '../../../shared/components/ui';
import {findItem} from '../draft/surveyItems';
import {useDraft} from './useDraft';

/**
 * Lists the locations of the last visit, then those observed in the room, then the presets.
 * `editedItemId` is left out, so that text does not become a suggestion while it is typed.
 */
export function useLocationSuggestions(
  roomId: string,
  editedItemId?: string,
): {location: string; icon?: IconName}[] {
  return useDraft(({record, previousRecord}) => {
    const previousLocations = previousRecord ? listRoomLocations(previousRecord, roomId) : [];
    const observedLocations = (findItem(record, 'room', roomId)?.observations ?? [])
      .filter(({id, location}) => id !== editedItemId && location.trim() !== '')
      .map(({location}) => location.trim());
    return [...new Set([...previousLocations, ...observedLocations, ...LOCATION_PRESETS])].map(
      location =>
        previousLocations.includes(location) ? {location, icon: 'time-outline'} : {location},
    );
  });
}
