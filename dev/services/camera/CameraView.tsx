import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import {View} from 'react-native';
import type {CameraViewProps} from '../../../src/services/platform';
import {encodeJpeg} from '../encodeJpeg';
import {drawWall, PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX} from './drawWall';
import {createSeed} from './random';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Shows a generated wall. A capture returns the current frame, and then the wall changes. */
export function CameraView({ref, isTorchOn, onReady, onError, style}: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [seed, setSeed] = useState(createSeed);
  const reportReady = useEffectEvent(() => onReady({hasTorch: true}));
  const reportError = useEffectEvent(onError);

  useEffect(() => reportReady(), []);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', {willReadFrequently: true});
    if (context) {
      drawWall(context, {seed, isTorchOn});
    } else {
      reportError(new Error('The viewfinder canvas has no 2D context'));
    }
  }, [isTorchOn, seed]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!canvasRef.current) {
        throw new Error('capturePhoto needs a mounted CameraView');
      }
      const blob = new Blob([encodeJpeg(canvasRef.current)], {type: 'image/jpeg'});
      setSeed(createSeed());
      return {uri: URL.createObjectURL(blob), contentType: 'image/jpeg'};
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={PHOTO_WIDTH_PX}
        height={PHOTO_HEIGHT_PX}
        style={CANVAS_STYLE}
      />
    </View>
  );
}
