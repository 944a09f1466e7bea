import {findRoomName} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';

/** Shows an observation or a reading under a link back to its room. */
export function RoomChildPage({roomId, children}: {roomId: string; children: ReactNode}) {
  const {openStep} = useDraftEditor();
  const roomName = useDraft(({record}) => findRoomName(record.rooms, roomId));
  return (
    <>
      <Button
        label={roomName}
        accessibilityLabel={`Back to ${roomName}`}
        icon="arrow-back"
        variant="link"
        onPress={() => openStep('rooms', {itemId: roomId})}
        style={styles.link}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
  },
});
