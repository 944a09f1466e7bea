import {createObservation, type Room} from '@dewmark/domain';
import {Card} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {useDraftEditor, useUpdateItem} from '../../hooks/useDraft';
import {useLocationSuggestions} from '../../hooks/useLocationSuggestions';
import {ActionChips} from '../fields/ActionChips';
import {RoomChildList} from './RoomChildList';
import {summariseObservation} from './roomRows';

/** The observation's own form offers the rest. */
const MAX_SUGGESTION_COUNT = 6;

export function RoomObservations({room}: {room: Room}) {
  const {createId} = useSession();
  const {openStep} = useDraftEditor();
  const updateRoom = useUpdateItem('room', room.id);
  const suggestions = useLocationSuggestions(room.id)
    .filter(({location}) => !room.observations.some(other => other.location.trim() === location))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addObservation(location?: string) {
    const observation = createObservation({id: createId(), location});
    updateRoom(({observations}) => ({observations: [...observations, observation]}));
    openStep('rooms', {itemId: room.id, childId: observation.id});
  }

  return (
    <Card title="Observations">
      <RoomChildList roomId={room.id} items={room.observations.map(summariseObservation)} />
      <ActionChips
        label="Add an observation"
        actions={[
          ...suggestions.map(({location, icon = 'add'}) => ({
            label: location,
            icon,
            onPress: () => addObservation(location),
          })),
          {label: 'Elsewhere', icon: 'add', onPress: () => addObservation()},
        ]}
      />
    </Card>
  );
}
