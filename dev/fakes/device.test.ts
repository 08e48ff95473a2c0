import { existsSync } from 'node:fs';

import { createFakeDevice } from './device';

it('deletes its files on dispose', async () => {
  const { fileSystem, dispose } = await createFakeDevice();
  await fileSystem.writeText(`${fileSystem.cacheDirectory}/note.txt`, 'text');

  await dispose();

  expect(existsSync(fileSystem.cacheDirectory)).toBe(false);
});

it("rejects a path in another device's cache directory", async () => {
  const [device, otherDevice] = await Promise.all([createFakeDevice(), createFakeDevice()]);
  const path = `${otherDevice.fileSystem.cacheDirectory}/note.txt`;

  await expect(device.fileSystem.writeText(path, 'text')).rejects.toThrow('path must be under');
});

it('serves a written file over HTTP', async () => {
  const { fileSystem, staticServer } = await createFakeDevice();
  const rootDirectory = fileSystem.cacheDirectory;
  await fileSystem.writeText(`${rootDirectory}/slide.txt`, 'first slide');

  const { origin } = await staticServer.start({ rootDirectory, hostname: '127.0.0.1' });

  expect(await (await fetch(`${origin}/slide.txt`)).text()).toBe('first slide');
});

it('decodes a photo at the requested size', async () => {
  const device = await createFakeDevice();
  const photo = await device.createPhoto({ width: 400, height: 300 });

  const image = await device.graphics.decodeImage(photo, 200);

  expect([image.width(), image.height()]).toEqual([200, 150]);
});
