import { compact, upperFirst } from 'es-toolkit';

const WORDS: Partial<Record<string, string>> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'public holidays',
  SH: 'school holidays',
  easter: 'Easter',
  off: 'closed',
};

const ORDINALS: Record<string, string> = {
  '1': 'first',
  '2': 'second',
  '3': 'third',
  '4': 'fourth',
  '5': 'fifth',
  '-1': 'last',
};

/** A comma separates rules only between a time and a weekday or month. */
const RULE_SEPARATOR = /;|\|\||(?<=:\d\d\+?|off|closed),(?=\s*[A-Z])/g;

function translateRules(rules: string): string {
  return rules
    .replace(RULE_SEPARATOR, '\n')
    .replace(/24\/7/g, 'always open')
    .replace(/00:00-24:00/g, 'all day')
    .replace(/Mo-Su/g, 'daily')
    .replace(/(\w\w)\[(-1|[1-5])\]/g, (_match, day, nth: string) => `${ORDINALS[nth]} ${day}`)
    .replace(/(-\d\d:\d\d)\+/g, '$1 or later')
    .replace(/(\d\d:\d\d)\+/g, 'from $1')
    .replace(/\b([A-Z][A-Za-z]|easter|off)\b/g, word => WORDS[word] ?? word)
    .replace(/ *- */g, '–')
    .replace(/, */g, ', ');
}

/** Turns OpenStreetMap's `opening_hours` into one line per rule. Unknown syntax stays as it is. */
export function formatOpeningHours(openingHours: string): string[] {
  const text = openingHours
    .replace(/^(?=\d\d:|sunrise|dawn)/, 'Mo-Su ')
    .split('"')
    // Every second part is a quoted comment.
    .map((part, index) => (index % 2 === 0 ? translateRules(part) : `(${part})`))
    .join('');
  return compact(text.split('\n').map(line => upperFirst(line.trim())));
}
