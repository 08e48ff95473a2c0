import Server from '@dr.pogodin/react-native-static-server';

import type { StaticServer } from '../staticServer';

export const nativeStaticServer: StaticServer = {
  async start({ rootDirectory, hostname }) {
    // iOS reclaims a suspended app's socket. stopInBackground reopens the same port on return.
    const server = new Server({ fileDir: rootDirectory, hostname, stopInBackground: true });
    try {
      return { origin: await server.start(), stop: () => server.stop() };
    } catch (error) {
      // Otherwise the failed instance starts by itself when the app next enters the foreground.
      await server.stop();
      throw error;
    }
  },
};
