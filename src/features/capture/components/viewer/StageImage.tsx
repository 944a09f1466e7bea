import type {MarkupShape} from '@dewmark/domain';
import {Image, StyleSheet, View} from 'react-native';
import type {PhotoStage} from '../../hooks/usePhotoStage';
import {MarkupLayer} from '../MarkupLayer';

/** iOS decodes an image at its layout size, so the original is laid out larger and scaled down. */
const OVERSAMPLING_FACTOR = 2;

/** The thumbnail, then the original once it has loaded, and the markup over both. */
export function StageImage({stage, markup}: {stage: PhotoStage; markup: readonly MarkupShape[]}) {
  const {thumbnail, original, aspectRatio, sizes} = stage;
  const originalSize = {
    width: sizes.image.width * OVERSAMPLING_FACTOR,
    height: sizes.image.height * OVERSAMPLING_FACTOR,
  };
  return (
    <View aria-hidden style={[styles.frame, sizes.image]}>
      {thumbnail.uri !== undefined && (
        <Image
          source={{uri: thumbnail.uri}}
          resizeMode="contain"
          onLoad={stage.onLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
      {original.uri !== undefined && (
        <Image
          testID="original-photo"
          source={{uri: original.uri}}
          resizeMode="contain"
          style={[styles.original, originalSize]}
        />
      )}
      {aspectRatio !== null && <MarkupLayer markup={markup} aspectRatio={aspectRatio} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  original: {transform: [{scale: 1 / OVERSAMPLING_FACTOR}]},
});
