interface SkiaResource {
  /** The native `SkParagraphBuilder` lacks this method, although its type declares it. */
  dispose?(): void;
}

/** Registers a Skia object for disposal, and returns it. */
export type TrackResource = <Resource extends SkiaResource>(resource: Resource) => Resource;

/**
 * Disposes of everything that `task` tracks when it settles. Pixels live in native memory, which
 * the garbage collector frees too late for an export of hundreds of photos.
 */
export async function runWithDisposal<Result>(
  task: (track: TrackResource) => Promise<Result>,
): Promise<Result> {
  const resources: SkiaResource[] = [];
  try {
    return await task(resource => {
      resources.unshift(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.dispose?.());
  }
}
