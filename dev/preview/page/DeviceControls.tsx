import type { Coordinates } from '@tiedown/domain';
import capitalize from 'lodash/capitalize.js';
import startCase from 'lodash/startCase.js';

import { INITIAL_POSITION } from '../../fakes/createFakeLocation';
import type { PreviewPhone } from '../createPhone';
import { SelectRow } from './SelectRow';

const NETWORK_STATES = {
  Online: 'online',
  'Airplane mode': 'offline',
  'No response': 'stalled',
  'Server errors': 'failing',
} as const;

const PERMISSION_STATUSES = {
  Granted: 'granted',
  'Not asked yet': 'undetermined',
  Denied: 'denied',
} as const;

interface DeviceControlsProps {
  phone: PreviewPhone;
  onChange: () => void;
}

export function DeviceControls({ phone, onChange }: DeviceControlsProps) {
  const { controls, permissions, services, session } = phone;
  const moves = session.store.getState().runtime?.store.getState().moves ?? [];
  const openMoves = moves.filter(({ status }) => status === 'assigned' || status === 'in_progress');

  const positions = Object.fromEntries<Coordinates | null>([
    ['Dallas, TX', INITIAL_POSITION],
    ['No GPS signal', null],
    ...openMoves.flatMap(({ stops }) =>
      stops.map((stop) => [stop.name ?? stop.address, stop] as const),
    ),
  ]);
  const vehicles = openMoves.flatMap((move) => move.vehicles);

  return (
    <>
      <h2>Device</h2>
      <SelectRow
        label="Network"
        valuesByLabel={NETWORK_STATES}
        onChange={controls.setNetworkState}
      />
      <SelectRow label="Position" valuesByLabel={positions} onChange={controls.setPosition} />

      <h2>Camera</h2>
      <form className="row" action={(form) => controls.showBarcode(form.get('payload') as string)}>
        <input
          required
          name="payload"
          list="identifiers"
          aria-label="Barcode"
          placeholder="Barcode"
        />
        <datalist id="identifiers">
          {vehicles.map(({ identifier, make, model }, index) => (
            <option key={index} value={identifier} label={[make, model].join(' ')} />
          ))}
        </datalist>
        <button disabled={!services.camera.isScanning()}>Scan</button>
      </form>
      <div className="row">
        <button onClick={() => controls.setPhotoSubject('front')}>Aim at a car</button>
        <button onClick={() => controls.setPhotoSubject('receipt')}>Aim at a receipt</button>
      </div>

      <h2>Permissions</h2>
      {Object.entries(permissions).map(([name, permission]) => (
        <SelectRow
          key={name}
          label={capitalize(startCase(name))}
          valuesByLabel={PERMISSION_STATUSES}
          value={permission.getCurrentStatus()}
          onChange={(status) => {
            permission.setStatus(status);
            controls.foregroundApp();
            onChange();
          }}
        />
      ))}
    </>
  );
}
