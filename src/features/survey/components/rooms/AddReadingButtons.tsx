import {StyleSheet} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {useAddReading} from '../../hooks/useAddReading';

export function AddReadingButtons({roomId, location}: {roomId: string; location?: string}) {
  const addReading = useAddReading('reading');
  const addMoistureReading = useAddReading('moistureReading');
  return (
    <Row wrap>
      <Button
        label="Add reading"
        icon="thermometer-outline"
        variant="secondary"
        onPress={() => addReading(roomId, location)}
        style={styles.button}
      />
      <Button
        label="Add moisture"
        accessibilityLabel="Add moisture reading"
        icon="water-outline"
        variant="secondary"
        onPress={() => addMoistureReading(roomId, location)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.md},
});
