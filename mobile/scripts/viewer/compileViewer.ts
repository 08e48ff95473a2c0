import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';
import typescript from 'typescript';

import type { ViewerFiles } from '../../src/domain/tv/showFormat';

const SOURCE_DIRECTORY = path.join(__dirname, '../../viewer');
const OLDEST_BROWSERS = ['chrome38', 'safari7'];

async function bundleFile(fileName: string, options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: SOURCE_DIRECTORY,
    entryPoints: [fileName],
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** esbuild cannot lower syntax to ES5, so TypeScript does that to its bundle. */
async function compileScript(): Promise<string> {
  const bundle = await bundleFile('main.ts', { format: 'iife', target: 'es2015' });
  return typescript.transpile(bundle, {
    target: typescript.ScriptTarget.ES5,
    removeComments: true,
  });
}

export async function compileViewer(): Promise<ViewerFiles> {
  return {
    'index.html': readFileSync(path.join(SOURCE_DIRECTORY, 'index.html'), 'utf8'),
    // The app copies its own fonts beside the page.
    'viewer.css': await bundleFile('viewer.css', { target: OLDEST_BROWSERS, external: ['*.ttf'] }),
    'viewer.js': await compileScript(),
  };
}
