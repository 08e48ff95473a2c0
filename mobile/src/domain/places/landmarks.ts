import { asyncNoop } from 'es-toolkit';

import type { Checkpoint } from '../mapInBatches';
import { createLandmarkIndex, type Landmark, type LandmarkIndex } from './landmarkIndex';

/** The JSON of consecutive batches of `Landmark[]`, which can be parsed one at a time. */
export type PackedLandmarks = string[];

let landmarkIndex: LandmarkIndex | undefined;

async function parseLandmarks(checkpoint: Checkpoint): Promise<Landmark[]> {
  const { default: batches } = await import('../../generated/landmarkBatches.json');
  const landmarks: Landmark[] = [];
  for (const batch of batches) {
    landmarks.push(...(JSON.parse(batch) as Landmark[]));
    await checkpoint();
  }
  return landmarks;
}

/** Loads the landmarks on first use, without the much larger town data. */
export async function loadLandmarks(checkpoint: Checkpoint = asyncNoop): Promise<LandmarkIndex> {
  landmarkIndex ??= createLandmarkIndex(await parseLandmarks(checkpoint));
  return landmarkIndex;
}
