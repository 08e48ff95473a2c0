import { listPlannedSlides, type ShowPlan } from '../../domain/tv/planShow';
import { MANIFEST_FILE_NAME, type ShowManifest } from '../../domain/tv/showFormat';
import type { Graphics } from '../../platform/graphics';
import { fonts } from '../../theme/fonts';
import type { ShowDirectory } from './ShowDirectory';

/** Those that viewer/page.css names. */
const VIEWER_FONTS = [fonts.regular, fonts.bold, fonts.mono];

/** Publishes the page, its fonts and the text of every slide. */
export async function publishViewer(
  graphics: Graphics,
  directory: ShowDirectory,
  plan: ShowPlan,
): Promise<void> {
  const manifest: ShowManifest = {
    title: plan.title.slide.heading,
    slides: listPlannedSlides(plan).map(({ slide }) => slide),
  };
  await directory.publishFile(MANIFEST_FILE_NAME, JSON.stringify(manifest));
  for (const family of VIEWER_FONTS) {
    await directory.publishFile(`${family}.ttf`, await graphics.readFont(family));
  }
  const { default: viewerFiles } = await import('../../generated/viewer.json');
  for (const [fileName, text] of Object.entries(viewerFiles)) {
    await directory.publishFile(fileName, text);
  }
}
