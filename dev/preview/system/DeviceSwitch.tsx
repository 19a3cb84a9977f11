import { useSyncExternalStore } from 'react';
import { type DeviceSwitches, getDevice } from '../device';

export function DeviceSwitch({ name, label }: { name: keyof DeviceSwitches; label: string }) {
  const device = getDevice();
  const switches = useSyncExternalStore(device.subscribeToSwitches, device.getSwitches);
  return (
    <label className="device-switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={switches[name]}
        onChange={event => device.setSwitches({ [name]: event.target.checked })}
      />
    </label>
  );
}
