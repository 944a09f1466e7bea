import {
  assessRoomTemperature,
  findRoomName,
  RANGES,
  setRoomTemperature,
  type SurveyRecord,
} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {NumberField} from '../../../../../shared/components/form';
import {Row, Stack} from '../../../../../shared/components/layout';
import {Badge, Button, Caption, Card} from '../../../../../shared/components/ui';
import {useDraft, useDraftEditor} from '../../../hooks/useDraft';
import {describePreviousValue} from '../../fields/PreviousVisit';

function findRoomTemperature(record: SurveyRecord | null, roomId: string): number | null {
  return record?.roomTemperatures.find(entry => entry.roomId === roomId)?.airTempC ?? null;
}

function RoomTemperatureField({roomId}: {roomId: string}) {
  const {editDraft} = useDraftEditor();
  const {roomName, airTempC, previousTempC} = useDraft(({record, previousRecord}) => ({
    roomName: findRoomName(record.rooms, roomId),
    airTempC: findRoomTemperature(record, roomId),
    previousTempC: findRoomTemperature(previousRecord, roomId),
  }));
  const assessment = airTempC === null ? null : assessRoomTemperature(airTempC);
  return (
    <Row gap="md" align="flex-start">
      <NumberField
        flex={1}
        label={roomName}
        unit="°C"
        range={RANGES.airTempC}
        hint={describePreviousValue(previousTempC, '°C')}
        value={airTempC}
        onChange={value => editDraft(record => setRoomTemperature(record, roomId, value))}
      />
      <Stack gap="xs" flex={1.3} align="flex-start" justify="flex-end" style={styles.assessment}>
        {assessment && <Badge label={assessment.label} tone={assessment.tone} />}
        {assessment && <Caption>{assessment.detail}</Caption>}
      </Stack>
    </Row>
  );
}

export function RoomTemperaturesCard() {
  const {openStep} = useDraftEditor();
  const roomIds = useDraft(({record}) => record.rooms.map(room => room.id));
  return (
    <Card title="Room temperatures" subtitle="Optional evidence for the score">
      {roomIds.map(roomId => (
        <RoomTemperatureField key={roomId} roomId={roomId} />
      ))}
      {roomIds.length === 0 && (
        <Button label="Add rooms first" variant="secondary" onPress={() => openStep('rooms')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  assessment: {alignSelf: 'stretch'},
});
