import { Command, Option } from 'commander';

import { PHOTO_STYLES } from '../../../mobile/src/domain/photoStyles';
import { parseOutputPath, resolvePath } from '../arguments';
import type { PostcardOptions } from '../print/writePostcard';

const SIDES = ['front', 'back', 'both'];

export const command = new Command('export-postcard')
  .description('write an A4 sheet with two A6 postcards of a photo')
  .argument('<photo>', 'a photo file', resolvePath)
  .requiredOption('--output-path <path>', 'the PDF to write', parseOutputPath)
  .addOption(new Option('--style <style>', 'photo style').choices(PHOTO_STYLES).default('normal'))
  .addOption(new Option('--side <side>', 'sides to print').choices(SIDES).default('front'))
  .option('--caption <text>', 'the text over the photo', '')
  .option('--message <text>', 'the text on the back', '')
  .action(async (photoPath: string, options: PostcardOptions) => {
    // Other subcommands do not pay for loading the image libraries and the print code.
    const { writePostcard } = await import('../print/writePostcard');
    await writePostcard(photoPath, options);
  });
