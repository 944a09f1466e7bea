import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {MapSize} from '../../../services/platform';

/** Measures the view that receives `onLayout`. `size` is null until its first non-empty layout. */
export function useMapSize() {
  const [size, setSize] = useState<MapSize | null>(null);

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A view in a hidden tab measures 0 × 0, from which no zoom can be derived.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }, []);

  return {size, onLayout};
}
