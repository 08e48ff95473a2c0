import type { IncomingMessage } from 'node:http';

import type { Request } from 'express';

/** Each browser profile is one phone. */
export const PHONE_COOKIE_NAME = 'previewPhoneId';
const PHONE_COOKIE_PATTERN = new RegExp(`${PHONE_COOKIE_NAME}=([\\w-]+)`);

export function getPhoneId(request: IncomingMessage): string | undefined {
  return PHONE_COOKIE_PATTERN.exec(request.headers.cookie ?? '')?.[1];
}

export function getQueryValue(request: Request, name: string): string {
  const value = request.query[name];
  if (typeof value !== 'string') throw new Error(`query parameter ${name} must be given once`);
  return value;
}
