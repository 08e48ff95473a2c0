import { DISK_BUDGET_BYTES } from '../../domain/tv/limits';
import type { PlannedSlide } from '../../domain/tv/planShow';
import type { ShowSketch } from '../../domain/tv/showSketches';
import type { DeviceAdapters } from '../../platform/adapters';
import { renderSketch } from './drawSketch';
import { getPhotoFit, renderSlidePhoto } from './renderSlidePhoto';
import type { ShowDirectory } from './ShowDirectory';

export type MediaOutcome = 'ready' | 'unavailable' | 'overBudget';

/** Writes the files of slides within `DISK_BUDGET_BYTES`. A full disk throws `StorageError`. */
export class MediaPublisher {
  private readonly device: DeviceAdapters;
  private readonly directory: ShowDirectory;
  private readonly remainingBytes = { ...DISK_BUDGET_BYTES };
  private readonly publishedSketches = new Set<ShowSketch>();

  constructor(device: DeviceAdapters, directory: ShowDirectory) {
    this.device = device;
    this.directory = directory;
  }

  async publishSlide(planned: PlannedSlide): Promise<MediaOutcome> {
    await this.publishSketch(planned.sketch);
    return planned.slide.kind === 'video' ? this.publishVideo(planned) : this.publishPhoto(planned);
  }

  private async publishSketch(sketch: ShowSketch): Promise<void> {
    if (!this.publishedSketches.has(sketch)) {
      const { bytes } = await renderSketch(this.device.graphics, sketch);
      await this.directory.publishFile(sketch.fileName, bytes);
      this.publishedSketches.add(sketch);
    }
  }

  private async publishPhoto({ slide, source }: PlannedSlide): Promise<MediaOutcome> {
    if (!source || !slide.mediaFileName || !slide.backdropFileName) {
      return 'unavailable';
    }
    const fit = getPhotoFit(slide.kind);
    const images = await renderSlidePhoto(this.device.graphics, source, fit).catch(() => null);
    if (!images) {
      return 'unavailable';
    }
    if (!this.reserveBytes('photo', images.photo.length + images.backdrop.length)) {
      return 'overBudget';
    }
    await this.directory.publishFile(slide.mediaFileName, images.photo);
    await this.directory.publishFile(slide.backdropFileName, images.backdrop);
    return 'ready';
  }

  /** The photo library does not report a video's size, so the copy is measured. */
  private async publishVideo({ slide, source }: PlannedSlide): Promise<MediaOutcome> {
    if (!source || !slide.mediaFileName) {
      return 'unavailable';
    }
    const { fileSystem, photoLibrary } = this.device;
    const path = this.directory.getStagingPath(slide.mediaFileName);
    const sizeBytes = await photoLibrary
      .copyVideo(source.uri, path)
      .then(() => fileSystem.getSizeBytes(path))
      .catch(() => null);
    if (sizeBytes === null || !this.reserveBytes('video', sizeBytes)) {
      await fileSystem.removePath(path);
      return sizeBytes === null ? 'unavailable' : 'overBudget';
    }
    await this.directory.publishStagedFile(slide.mediaFileName);
    return 'ready';
  }

  private reserveBytes(budget: keyof typeof DISK_BUDGET_BYTES, sizeBytes: number): boolean {
    const isWithinBudget = sizeBytes <= this.remainingBytes[budget];
    if (isWithinBudget) {
      this.remainingBytes[budget] -= sizeBytes;
    }
    return isWithinBudget;
  }
}
