import {LIMITS, ROOM_LAYOUTS, ROOM_PRESETS, type RoomLayout} from '@dewmark/domain';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {TextField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {useAddRooms} from '../../hooks/useAddRooms';
import {useDraftEditor} from '../../hooks/useDraft';
import {ActionChips} from '../fields/ActionChips';
import type {PickerProps} from '../layout/AddSheetButton';

/** A repeated name is given a number, which must also fit within the length limit. */
const MAX_SUFFIX_LENGTH = ` ${LIMITS.roomsPerSurvey}`.length;

export function RoomPicker({onPicked}: PickerProps) {
  const {openStep} = useDraftEditor();
  const {addRoom, addLayout} = useAddRooms();
  const [typedName, setTypedName] = useState('');
  const customName = typedName.trim();

  function pickRoom(name: string) {
    const roomId = addRoom(name);
    onPicked?.();
    if (roomId) {
      openStep('rooms', {itemId: roomId});
    }
  }

  function pickLayout(layout: RoomLayout) {
    addLayout(layout);
    onPicked?.();
  }

  return (
    <>
      <ActionChips
        label="Whole layout"
        actions={ROOM_LAYOUTS.map(layout => ({
          label: layout.name,
          icon: 'home-outline',
          onPress: () => pickLayout(layout),
        }))}
      />
      <ActionChips
        label="One room"
        actions={ROOM_PRESETS.map(name => ({label: name, onPress: () => pickRoom(name)}))}
      />
      <Row align="flex-end">
        <TextField
          flex={1}
          label="Another room"
          placeholder="For example, Porch"
          value={typedName}
          maxLength={LIMITS.nameLength - MAX_SUFFIX_LENGTH}
          returnKeyType="done"
          onChangeText={setTypedName}
          onSubmitEditing={customName ? () => pickRoom(customName) : Keyboard.dismiss}
        />
        <Button
          label="Add"
          variant="secondary"
          isDisabled={!customName}
          onPress={() => pickRoom(customName)}
        />
      </Row>
    </>
  );
}
