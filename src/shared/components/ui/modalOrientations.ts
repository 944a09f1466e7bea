import type {ModalProps} from 'react-native';

/** Without this list, an iPhone rotates to portrait when a `Modal` opens. */
export const MODAL_ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'landscape'];
