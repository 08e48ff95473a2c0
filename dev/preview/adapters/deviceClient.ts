import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import { DEVICE_PATH } from '../routes';

type HttpMethod = 'GET' | 'PUT' | 'PATCH' | 'DELETE';
type Query = Record<string, string>;

/** Calls a route of the preview server, and rejects with its message when it fails. */
export async function requestDevice(
  method: HttpMethod,
  route: string,
  query: Query = {},
  body?: Uint8Array | Blob | string,
): Promise<Response> {
  const url = new URL(DEVICE_PATH + route, window.location.origin);
  url.search = new URLSearchParams(query).toString();
  const response = await fetch(url, { method, body: body as BodyInit | undefined });
  if (!response.ok) throw new Error(`${method} ${route} failed: ${await response.text()}`);
  return response;
}

export async function fetchJson<Result>(
  method: HttpMethod,
  route: string,
  query?: Query,
): Promise<Result> {
  const response = await requestDevice(method, route, query);
  return (await response.json()) as Result;
}

export async function fetchBytes(route: string, query?: Query): Promise<Uint8Array<ArrayBuffer>> {
  const response = await requestDevice('GET', route, query);
  return new Uint8Array(await response.arrayBuffer());
}

export function fetchAssets(): Promise<LibraryAsset[]> {
  return fetchJson('GET', '/assets');
}

/** Test assets that share an image differ in the fragment of their `uri`. */
export function getAssetRoute(uri: string): string {
  return new URL(uri, window.location.origin).pathname.slice(DEVICE_PATH.length);
}

export function getVideoUrl(uri: string): string {
  return `${DEVICE_PATH}${getAssetRoute(uri)}/video`;
}
