import { range } from 'es-toolkit';

import { SyncSimulation } from './SyncSimulation';

it.each(range(10))(
  'converges without losing an edit or resurrecting a trip for seed %i',
  async seed => {
    await expect(new SyncSimulation(seed).run()).resolves.toBeUndefined();
  },
);
