import { expect, test } from 'vitest';

import { listMapCommands } from './listMapCommands';

test('sends only the drivers that changed', () => {
  const [parked, moving, removed] = ['parked', 'moving', 'removed'].map((id) => ({ id, lat: 1 }));
  const moved = { ...moving, lat: 2 };

  const commands = listMapCommands(
    { drivers: [parked, moving, removed] },
    { drivers: [{ ...parked }, moved] },
  );

  expect(commands).toEqual([
    { type: 'update_drivers', changedDrivers: [moved], removedIds: ['removed'] },
  ]);
});
