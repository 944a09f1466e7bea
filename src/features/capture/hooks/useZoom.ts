import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {usePanAndPinch} from '../../../shared/hooks';
import type {GestureStep, Point, Size} from '../../../shared/utils/geometry';
import {applyZoomStep, INITIAL_ZOOM} from '../zoom';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE_DP = 80;
const CENTER = {x: 0, y: 0};

/** Pinch, drag and double-tap zoom. A horizontal drag that involves no zoom calls `onSwipe`. */
export function useZoom(sizes: {image: Size; container: Size}, onSwipe: (offset: 1 | -1) => void) {
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const swipe = useRef({distance: 0, isCancelled: false});
  const previousTapMs = useRef(-Infinity);
  // The gesture callbacks must keep their identity for the length of a gesture.
  const latest = useRef({zoom, sizes, onSwipe});
  useLayoutEffect(() => {
    latest.current = {zoom, sizes, onSwipe};
  });

  const handleStep = useCallback((step: GestureStep) => {
    previousTapMs.current = -Infinity;
    swipe.current.distance += step.to.x - step.from.x;
    swipe.current.isCancelled ||= step.scale !== 1 || latest.current.zoom.scale > 1;
    setZoom(current => applyZoomStep(current, step, latest.current.sizes));
  }, []);

  const handleEnd = useCallback(() => {
    const {distance, isCancelled} = swipe.current;
    swipe.current = {distance: 0, isCancelled: false};
    if (!isCancelled && Math.abs(distance) >= MIN_SWIPE_DISTANCE_DP) {
      latest.current.onSwipe(distance < 0 ? 1 : -1);
    }
  }, []);

  function scaleImage(scale: number, focus: Point = CENTER) {
    setZoom(current => applyZoomStep(current, {from: focus, to: focus, scale}, sizes));
  }

  function handleTouchStart({
    nativeEvent: {timestamp, locationX, locationY},
  }: GestureResponderEvent) {
    const isDoubleTap = timestamp - previousTapMs.current < DOUBLE_TAP_INTERVAL_MS;
    previousTapMs.current = isDoubleTap ? -Infinity : timestamp;
    if (isDoubleTap) {
      const {width, height} = sizes.container;
      const focus = {x: locationX - width / 2, y: locationY - height / 2};
      scaleImage(zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE, focus);
    }
  }

  return {zoom, scaleImage, handleTouchStart, ...usePanAndPinch(handleStep, handleEnd)};
}
