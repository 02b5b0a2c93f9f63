import { DEFAULT_POSITION, updateDeviceState } from '../device/deviceState';
import useDeviceState from '../device/useDeviceState';
import Panel from './Panel';
import SelectRow from './SelectRow';

const POSITIONS_BY_NAME = {
  Utrecht: DEFAULT_POSITION,
  'Utrecht, 1 km north': {
    ...DEFAULT_POSITION,
    lat: DEFAULT_POSITION.lat + 0.009,
  },
  Amsterdam: { lat: 52.3731, lon: 4.8922 },
  Groningen: { lat: 53.2192, lon: 6.5667 },
  'Antwerp (BE)': { lat: 51.2205, lon: 4.4003 },
  'Cologne (DE)': { lat: 50.9333, lon: 6.95 },
};
const PERMISSION_LABELS = {
  locationPermission: 'Location',
  backgroundLocationPermission: 'Background location',
  cameraPermission: 'Camera',
  notificationsPermission: 'Notifications',
};

export default function DevicePanel() {
  const device = useDeviceState();
  const positionNames = Object.keys(POSITIONS_BY_NAME);

  return (
    <Panel title="Phone">
      {() => (
        <>
          <label>
            Airplane mode
            <input
              type="checkbox"
              checked={device.isAirplaneMode}
              onChange={({ target }) =>
                updateDeviceState({ isAirplaneMode: target.checked })
              }
            />
          </label>
          <SelectRow
            label="Position"
            options={positionNames}
            value={positionNames.find(
              name => POSITIONS_BY_NAME[name].lat === device.position.lat,
            )}
            onChange={name =>
              updateDeviceState({ position: POSITIONS_BY_NAME[name] })
            }
          />
          <SelectRow
            label="Wallet result"
            options={['added', 'cancelled', 'refused', 'unavailable']}
            value={device.walletResult}
            onChange={walletResult =>
              updateDeviceState({ walletResult, walletCards: [] })
            }
          />
          {Object.entries(PERMISSION_LABELS).map(([key, label]) => (
            <SelectRow
              key={key}
              label={label}
              options={['granted', 'denied', 'blocked']}
              value={device[key]}
              onChange={status => updateDeviceState({ [key]: status })}
            />
          ))}
        </>
      )}
    </Panel>
  );
}
