import {useState} from 'react';
import type {ImageLoadEvent} from 'react-native';

/** Measures the `Image` that receives `onLoad`. `Image.getSize` rejects a data URI on Android. */
export function useImageAspectRatio() {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  function onLoad({nativeEvent: {source}}: ImageLoadEvent) {
    setAspectRatio(source.width / source.height);
  }

  return {aspectRatio, onLoad};
}
