import type { LibraryAsset } from '../../../mobile/src/domain/assets';
import { getAssetRoute, getVideoUrl, requestDevice } from './deviceClient';

/** The server has no video decoder, so the browser sends it a frame of each video without cover art. */
export async function uploadMissingPosters(assets: LibraryAsset[]): Promise<void> {
  for (const { id, uri } of assets.filter(asset => asset.isVideo)) {
    try {
      if ((await fetch(uri, { method: 'HEAD' })).ok) continue;
      const poster = await captureFrame(getVideoUrl(uri));
      await requestDevice('PUT', `${getAssetRoute(uri)}/poster`, {}, poster);
    } catch (error) {
      console.warn(`Cannot create a poster for video ${id}`, error);
    }
  }
}

async function captureFrame(videoUrl: string): Promise<Blob> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.addEventListener('seeked', resolve);
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
    video.src = videoUrl;
    video.currentTime = 0.1;
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
