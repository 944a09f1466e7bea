export {GpsBadge} from './components/GpsBadge';
export {PendingPhotoField} from './components/PendingPhotoField';
export {PhotoField} from './components/PhotoField';
export {PhotoStrip} from './components/PhotoStrip';
export {PhotoThumbnail} from './components/thumbnails/PhotoThumbnail';
export {PhotoViewer} from './components/viewer/PhotoViewer';
