import { createFakeDevice } from '../../../../dev/fakes/device';
import { ShowDirectory } from './ShowDirectory';

it('does not write a file that is published after the removal', async () => {
  const { fileSystem } = await createFakeDevice();
  const writeText = jest.spyOn(fileSystem, 'writeText');
  const directory = new ShowDirectory(fileSystem, '123456');
  await directory.createDirectory();
  await directory.removeDirectory();

  await directory.publishFile('state.json', '{}');

  expect(writeText).not.toHaveBeenCalled();
});
