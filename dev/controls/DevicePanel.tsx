import {useSyncExternalStore} from 'react';
import type {PermissionStatus} from '../../src/services/platform';
import {deviceSettings, type FixQuality} from '../state/deviceSettings';
import {NumberField, SelectField} from './fields';

const MS_PER_HOUR = 3_600_000;
const MAX_CLOCK_OFFSET_HOURS = 100_000;

const FIX_QUALITY_LABELS: Record<FixQuality, string> = {
  good: 'Good fix',
  none: 'No fix',
  stale: 'Stale fix',
  inaccurate: 'Inaccurate fix',
  mocked: 'Mocked fix',
};

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Denied',
  undetermined: 'Allow when asked',
};

export function DevicePanel() {
  const {subscribe, getState, updateState} = deviceSettings;
  const settings = useSyncExternalStore(subscribe, getState);

  return (
    <div className="controls-grid">
      <SelectField
        label="Camera permission"
        value={settings.cameraPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={cameraPermission => updateState({cameraPermission})}
      />
      <SelectField
        label="Location permission"
        value={settings.locationPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={locationPermission => updateState({locationPermission})}
      />
      <NumberField
        label="Latitude"
        value={settings.position.lat}
        min={-90}
        max={90}
        onChange={lat => updateState({position: {...settings.position, lat}})}
      />
      <NumberField
        label="Longitude"
        value={settings.position.lng}
        min={-180}
        max={180}
        onChange={lng => updateState({position: {...settings.position, lng}})}
      />
      <SelectField
        label="GPS signal"
        value={settings.fixQuality}
        optionLabels={FIX_QUALITY_LABELS}
        onChange={fixQuality => updateState({fixQuality})}
      />
      <NumberField
        label="Free space (MB)"
        value={settings.freeSpaceMb}
        min={0}
        onChange={freeSpaceMb => updateState({freeSpaceMb})}
      />
      <NumberField
        label="Clock offset (hours)"
        value={settings.clockOffsetMs / MS_PER_HOUR}
        min={-MAX_CLOCK_OFFSET_HOURS}
        max={MAX_CLOCK_OFFSET_HOURS}
        onChange={hours => updateState({clockOffsetMs: Math.round(hours * MS_PER_HOUR)})}
      />
    </div>
  );
}
