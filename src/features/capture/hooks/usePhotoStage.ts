import type {Photo} from '@dewmark/domain';
import {useViewSize} from '../../../shared/hooks';
import {fitSize} from '../../../shared/utils/geometry';
import {useImageAspectRatio} from './useImageAspectRatio';
import {usePhotoUri} from './usePhotoUri';

const UNMEASURED_SIZE = {width: 0, height: 0};

export type PhotoStage = ReturnType<typeof usePhotoStage>;

/** Loads both sizes of a photo, and fits it to the view that receives `onLayout`. */
export function usePhotoStage(caseId: string, photo: Photo) {
  const thumbnail = usePhotoUri(caseId, photo, 'thumbnail');
  const original = usePhotoUri(caseId, photo, 'original');
  const {size, onLayout} = useViewSize();
  const {aspectRatio, onLoad} = useImageAspectRatio();
  const container = size ?? UNMEASURED_SIZE;
  const image = aspectRatio === null ? container : fitSize(container, aspectRatio);
  return {thumbnail, original, aspectRatio, sizes: {image, container}, onLayout, onLoad};
}
