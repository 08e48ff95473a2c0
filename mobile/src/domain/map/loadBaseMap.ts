import type { BaseMapData } from './baseMapFormat';

export async function loadBaseMap(): Promise<BaseMapData> {
  return (await import('../../generated/baseMap.json')).default;
}
