/** The preview server forwards this path to the backend. */
export const API_PATH = '/api';

/** The preview server's own routes, which the browser adapters call. */
export const DEVICE_PATH = '/device';
