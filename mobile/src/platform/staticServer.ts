export interface RunningServer {
  /** Such as `http://192.0.2.24:8080`. */
  origin: string;
  stop(): Promise<void>;
}

export interface StaticServer {
  /** Serves `rootDirectory` on `hostname` only, on a free port, without directory listings. */
  start(options: { rootDirectory: string; hostname: string }): Promise<RunningServer>;
}
