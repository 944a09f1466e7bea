import type {MarkupShape, MarkupShapeType, Photo} from '@dewmark/domain';
import {useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {AppText} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import {usePhotoStage} from '../../hooks/usePhotoStage';
import {createCoordinates, expandTappedShape} from '../../markup';
import {StageImage} from './StageImage';

interface MarkupCanvasProps {
  caseId: string;
  photo: Photo;
  markup: readonly MarkupShape[];
  shapeType: MarkupShapeType;
  onAddShape(shape: MarkupShape): void;
}

export function MarkupCanvas({caseId, photo, markup, shapeType, onAddShape}: MarkupCanvasProps) {
  const session = useSession();
  const stage = usePhotoStage(caseId, photo);
  const [activeShape, setActiveShape] = useState<MarkupShape | null>(null);
  const dragStart = useRef({id: '', locationX: 0, locationY: 0, pageX: 0, pageY: 0});

  function startShape({nativeEvent: {locationX, locationY, pageX, pageY}}: GestureResponderEvent) {
    dragStart.current = {id: session.createId(), locationX, locationY, pageX, pageY};
  }

  // Uses page coordinates, because on Android `locationX` changes origin when a drag leaves the view.
  function createShape({nativeEvent}: GestureResponderEvent): MarkupShape {
    const {id, locationX, locationY, pageX, pageY} = dragStart.current;
    const {width, height} = stage.sizes.image;
    const from = {x: locationX / width, y: locationY / height};
    const to = {
      x: from.x + (nativeEvent.pageX - pageX) / width,
      y: from.y + (nativeEvent.pageY - pageY) / height,
    };
    return {id, type: shapeType, ...createCoordinates(from, to)};
  }

  function finishShape(event: GestureResponderEvent) {
    setActiveShape(null);
    onAddShape(expandTappedShape(createShape(event)));
  }

  return (
    <View onLayout={stage.onLayout} style={styles.container}>
      {stage.thumbnail.error ? (
        <AppText color="onMedia" align="center">
          This photo is not on this device. Until it downloads, you can change only its caption.
        </AppText>
      ) : (
        <View
          testID="markup-canvas"
          aria-busy={stage.aspectRatio === null}
          onStartShouldSetResponder={() => stage.aspectRatio !== null}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startShape}
          onResponderMove={event => setActiveShape(createShape(event))}
          onResponderRelease={finishShape}
          onResponderTerminate={() => setActiveShape(null)}>
          <StageImage stage={stage} markup={activeShape ? [...markup, activeShape] : markup} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
