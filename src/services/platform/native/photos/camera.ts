import {PERMISSIONS} from 'react-native-permissions';
import type {CameraService} from '../../photos';
import {createPermission} from '../permissions';
import {CameraView} from './CameraView';

export const camera: CameraService = {
  ...createPermission({ios: [PERMISSIONS.IOS.CAMERA], android: [PERMISSIONS.ANDROID.CAMERA]}),
  CameraView,
};
