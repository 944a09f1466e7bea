import {getKeys} from '@dewmark/domain';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {APP_SETTINGS_URL} from '../services/links';
import {deviceActivity} from '../state/deviceActivity';
import {deviceSettings} from '../state/deviceSettings';
import {ActivityPanel} from './ActivityPanel';
import {DevicePanel} from './DevicePanel';
import {LoginsPanel} from './LoginsPanel';

const PANELS = {'Test logins': LoginsPanel, Device: DevicePanel, Activity: ActivityPanel};

export function PreviewControls() {
  const {isOffline} = useSyncExternalStore(deviceSettings.subscribe, deviceSettings.getState);
  const [openPanelName, setOpenPanelName] = useState<keyof typeof PANELS | null>(null);
  const OpenPanel = openPanelName && PANELS[openPanelName];

  useEffect(
    () =>
      deviceActivity.subscribe(({openedUrls}) => {
        if (openedUrls?.at(-1) === APP_SETTINGS_URL) {
          setOpenPanelName('Device');
        }
      }),
    [],
  );

  return (
    <aside className="controls" aria-label="Preview controls">
      <div className="controls-bar">
        Preview
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={event => deviceSettings.updateState({isOffline: event.target.checked})}
          />
          Airplane mode
        </label>
        {getKeys(PANELS).map(name => (
          <button
            key={name}
            aria-expanded={name === openPanelName}
            onClick={() => setOpenPanelName(name === openPanelName ? null : name)}>
            {name}
          </button>
        ))}
      </div>
      {OpenPanel && (
        <div className="controls-panel">
          <OpenPanel />
        </div>
      )}
    </aside>
  );
}
