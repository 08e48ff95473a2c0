export function isVideoPath(path: string): boolean {
  return /\.(mp4|m4v|mov|3gp)$/i.test(path);
}

export function isHeicPath(path: string): boolean {
  return /\.hei[cf]$/i.test(path);
}

export function isMediaPath(path: string): boolean {
  return /\.(jpe?g|png|webp|avif|gif|tiff?)$/i.test(path) || isHeicPath(path) || isVideoPath(path);
}
