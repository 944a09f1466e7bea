import {useMemo, useRef, useState} from 'react';
import {PanResponder, type GestureResponderEvent, type View} from 'react-native';
import type {GestureStep, Point} from '../utils/geometry';

/** A touch on a child that moves further than this is a drag, not a press. */
const DRAG_THRESHOLD_DP = 6;

interface TouchSample {
  touchCount: number;
  /** Midpoint of the first two touches, in page coordinates. */
  centroid: Point;
  /** Distance between the first two touches. At least 1, so that a drag has a scale of 1. */
  distance: number;
}

function sampleTouches({nativeEvent}: GestureResponderEvent): TouchSample {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    centroid: {x: (first.pageX + second.pageX) / 2, y: (first.pageY + second.pageY) / 2},
    distance: Math.max(Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY), 1),
  };
}

function subtractPoints(point: Point, origin: Point): Point {
  return {x: point.x - origin.x, y: point.y - origin.y};
}

/** Reports drags and pinches on the view that receives `viewRef` and `panHandlers`. */
export function usePanAndPinch(onStep: (step: GestureStep) => void, onEnd: () => void) {
  const viewRef = useRef<View>(null);
  const viewCenter = useRef<Point>({x: 0, y: 0});
  const previousSample = useRef<TouchSample>(null);
  const [isGestureActive, setIsGestureActive] = useState(false);

  const {panHandlers} = useMemo(() => {
    function startGesture(event: GestureResponderEvent) {
      previousSample.current = sampleTouches(event);
      viewRef.current?.measure((_x, _y, width, height, pageX, pageY) => {
        viewCenter.current = {x: pageX + width / 2, y: pageY + height / 2};
      });
      setIsGestureActive(true);
    }

    function continueGesture(event: GestureResponderEvent) {
      const previous = previousSample.current;
      const current = sampleTouches(event);
      previousSample.current = current;
      // Adding or lifting a finger moves the centroid, but must not move the content.
      if (previous?.touchCount === current.touchCount) {
        onStep({
          from: subtractPoints(previous.centroid, viewCenter.current),
          to: subtractPoints(current.centroid, viewCenter.current),
          scale: current.distance / previous.distance,
        });
      }
    }

    function endGesture() {
      setIsGestureActive(false);
      onEnd();
    }

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_event, {dx, dy, numberActiveTouches}) =>
        numberActiveTouches > 1 || Math.hypot(dx, dy) > DRAG_THRESHOLD_DP,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: startGesture,
      onPanResponderMove: continueGesture,
      onPanResponderRelease: endGesture,
      onPanResponderTerminate: endGesture,
    });
  }, [onStep, onEnd]);

  return {viewRef, panHandlers, isGestureActive};
}
