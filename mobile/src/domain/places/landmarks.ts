import { createLandmarkIndex, type LandmarkIndex } from './landmarkIndex';

let landmarkIndex: LandmarkIndex | undefined;

/** Loads the landmarks on first use, without the much larger town data. */
export async function loadLandmarks(): Promise<LandmarkIndex> {
  const { default: landmarks } = await import('../../generated/landmarks.json');
  landmarkIndex ??= createLandmarkIndex(landmarks);
  return landmarkIndex;
}
