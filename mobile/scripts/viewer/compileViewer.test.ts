import { parse, tokenizer } from 'acorn';
import { intersection } from 'es-toolkit';

import type { ViewerFiles } from '../../src/domain/tv/showFormat';
import { compileViewer } from './compileViewer';

/** TypeScript's DOM library declares these, and Chrome 38 or Safari 7 lacks them. */
const RECENT_APIS = [
  'fetch',
  'Promise',
  'Symbol',
  'URL',
  'URLSearchParams',
  'AbortController',
  'append',
  'closest',
  'replaceChildren',
  'animate',
];
const RECENT_CSS =
  /var\(|clamp\(|inset:|gap:|object-fit|aspect-ratio|filter:|display: (flex|grid)|#[\da-f]{8}\b|:is\(/;

let files: ViewerFiles;

beforeAll(async () => {
  files = await compileViewer();
});

function listScriptTokens() {
  const script = files['viewer.js'];
  return Array.from(tokenizer(script, { ecmaVersion: 5 }), ({ start, end }) =>
    script.slice(start, end),
  );
}

it('compiles the script to ES5 syntax', () => {
  expect(() => parse(files['viewer.js'], { ecmaVersion: 5 })).not.toThrow();
});

it('uses no API that old TV browsers lack', () => {
  expect(intersection(RECENT_APIS, listScriptTokens())).toEqual([]);
});

it('uses no CSS that old TV browsers lack', () => {
  expect(files['viewer.css']).not.toMatch(RECENT_CSS);
});

it('refers to no other host', () => {
  expect(Object.values(files).join('\n')).not.toMatch(/https?:|["'(]\/\//);
});
