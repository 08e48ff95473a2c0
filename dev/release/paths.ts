import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release');
