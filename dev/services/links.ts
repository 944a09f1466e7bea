import type {ExternalLinks} from '../../src/services/platform';
import {deviceActivity} from '../state/deviceActivity';

/** The iOS address of an app's settings. The preview's controls respond with their Device panel. */
export const APP_SETTINGS_URL = 'app-settings:';

function recordOpenedUrl(url: string): void {
  deviceActivity.updateState({openedUrls: [...deviceActivity.getState().openedUrls, url]});
}

export const links: ExternalLinks = {
  async openUrl(url) {
    recordOpenedUrl(url);
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    recordOpenedUrl(APP_SETTINGS_URL);
  },
};
