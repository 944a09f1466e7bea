import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../utils/geometry';

/** Measures the view that receives `onLayout`. `size` is null until its first non-empty layout. */
export function useViewSize() {
  const [size, setSize] = useState<Size | null>(null);

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A view in a hidden tab measures 0 × 0, from which no scale can be derived.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }, []);

  return {size, onLayout};
}
