const FILE_SCHEME = 'file://';

/** Encodes each segment, because a file named after a trip can contain `#`, `?` or `%`. */
export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUrl: string): string {
  // PhotoKit appends a fragment to the URL of a video.
  const [urlWithoutFragment] = fileUrl.split('#');
  return decodeURIComponent(urlWithoutFragment.replace(FILE_SCHEME, ''));
}
