import { clamp } from 'es-toolkit';

import { type BlogPhoto, getPageFirstIndex } from '../../domain/blog/blogPage';
import { useGetBlogPageQuery } from '../../store/blogApi';
import type { ServiceError } from '../../store/serviceError';

interface BlogPhotoQuery {
  photo: BlogPhoto | undefined;
  error: Partial<ServiceError> | undefined;
  refetch: () => unknown;
}

/** While another page loads, `photo` is the nearest one of the last page, so nothing flickers. */
export function useBlogPhoto(tripId: string, index: number): BlogPhotoQuery {
  const request = { tripId, firstIndex: getPageFirstIndex(index) };
  const { data: page, error, refetch } = useGetBlogPageQuery(request);
  const photo = page?.photos[clamp(index - page.firstIndex, 0, page.photos.length - 1)];
  return { photo, error, refetch };
}
