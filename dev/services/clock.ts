import type {Clock} from '../../src/services/platform';
import {deviceSettings} from '../state/deviceSettings';

export const clock: Clock = {
  getTimeMs: () => Date.now() + deviceSettings.getState().clockOffsetMs,
};
