import { runWithDisposal } from './disposal';

it('disposes of resources in reverse order of tracking', async () => {
  const disposedNames: string[] = [];

  await runWithDisposal(async track => {
    track({ dispose: () => disposedNames.push('surface') });
    track({ dispose: () => disposedNames.push('snapshot') });
  });

  expect(disposedNames).toEqual(['snapshot', 'surface']);
});

it('disposes of resources when the task fails', async () => {
  const dispose = jest.fn();

  const result = runWithDisposal(async track => {
    track({ dispose });
    throw new Error('decode failed');
  });

  await expect(result).rejects.toThrow('decode failed');
  expect(dispose).toHaveBeenCalledTimes(1);
});

it('accepts a native paragraph builder, which has no dispose method', async () => {
  const builder = {};

  await expect(runWithDisposal(async track => track(builder))).resolves.toBe(builder);
});
