import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EMOJI_PATTERN, type FontSource } from './paragraphFonts';

const BUNDLED_FONT_DIRECTORY = join(__dirname, '../../mobile/assets/fonts');

async function matchFont(pattern: string, property: string): Promise<string> {
  const { stdout } = await promisify(execFile)('fc-match', ['-f', `%{${property}}`, '--', pattern]);
  return stdout;
}

/** Reads the bundled fonts from the repository, and finds system fonts with fontconfig. */
export const nodeFontSource: FontSource = {
  readFont: family => readFile(join(BUNDLED_FONT_DIRECTORY, `${family}.ttf`)),
  findSystemFamily(character) {
    const genericFamily = EMOJI_PATTERN.test(character) ? 'emoji' : 'sans\\-serif';
    const charset = character.codePointAt(0)?.toString(16);
    return matchFont(`${genericFamily}:charset=${charset}`, 'family[0]');
  },
  readSystemFont: async family => readFile(await matchFont(`:family=${family}`, 'file')),
};
