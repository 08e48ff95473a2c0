import { asyncNoop } from 'es-toolkit';

import { mapInBatches } from './mapInBatches';

it('keeps the order of the items across batches', async () => {
  const options = { batchSize: 2, checkpoint: asyncNoop };
  expect(await mapInBatches([1, 2, 3], item => item * 10, options)).toEqual([10, 20, 30]);
});

it('starts no batch after the checkpoint rejects', async () => {
  const transform = jest.fn();
  const checkpoint = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Cancelled'));
  await expect(mapInBatches([1, 2, 3], transform, { batchSize: 2, checkpoint })).rejects.toThrow(
    'Cancelled',
  );
  expect(transform).toHaveBeenCalledTimes(2);
});
