import {createShapePath, type Photo} from '@dewmark/domain';
import {useState} from 'react';
import {Caption} from '@/ui';
import styles from './Photo.module.css';

/** Fractions of the image's shorter side. */
const STROKE_WIDTH = 0.009;
const OUTLINE_WIDTH = 0.015;

interface ImageSize {
  width: number;
  height: number;
}

/** The `viewBox` is fitted into the frame exactly as the image is, so the two stay aligned. */
function MarkupLayer({photo, size}: {photo: Photo; size: ImageSize}) {
  const path = photo.markup.map(shape => createShapePath(shape, size)).join(' ');
  const shorterSide = Math.min(size.width, size.height);
  return (
    <svg className={styles.markup} viewBox={`0 0 ${size.width} ${size.height}`} aria-hidden>
      <path d={path} className={styles.outline} strokeWidth={shorterSide * OUTLINE_WIDTH} />
      <path d={path} className={styles.stroke} strokeWidth={shorterSide * STROKE_WIDTH} />
    </svg>
  );
}

export function MarkedPhoto({photo, size}: {photo: Photo; size: 'thumbnail' | 'original'}) {
  const [imageSize, setImageSize] = useState<ImageSize | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <span className={styles.frame}>
      {hasFailed ? (
        <Caption>This photo could not be loaded</Caption>
      ) : (
        <img
          src={`/photos/${photo.id}?size=${size}`}
          alt={photo.caption || 'No caption'}
          loading="lazy"
          onLoad={({currentTarget: image}) =>
            setImageSize({width: image.naturalWidth, height: image.naturalHeight})
          }
          onError={() => setHasFailed(true)}
        />
      )}
      {imageSize && photo.markup.length > 0 && <MarkupLayer photo={photo} size={imageSize} />}
    </span>
  );
}
