import { Command } from 'commander';

import { addDateOptions, parseOutputPath, resolvePath } from '../arguments';
import type { BookOptions } from '../print/writeBook';

export const command = addDateOptions(new Command('export-book'))
  .description('write the automatic A5 photo book of the trip in the given dates')
  .argument('<directory>', 'a directory of photos', resolvePath)
  .requiredOption('--output-path <path>', 'the PDF to write', parseOutputPath)
  .option('--title <text>', 'the title on the cover, instead of the suggested one')
  .option('--print-shop', 'add 3 mm of bleed, and pad to a multiple of four pages')
  .action(async (directory: string, options: BookOptions) => {
    // Other subcommands do not pay for loading the database and the print code.
    const { writeBook } = await import('../print/writeBook');
    await writeBook(directory, options);
  });
