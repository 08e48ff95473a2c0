import { deburr, once } from 'es-toolkit';

import { AWARD_KINDS, type MedalSummary } from './medal';

const NON_ASCII_CHARACTERS = /[^ -~]+/g;
const PUNCTUATION = /['‘’ʼʻ.,–-]/g;
const WORD_SEPARATORS = /[\s–-]+/;

function normalizeText(text: string): string {
  // Only the accented characters go through `deburr`, which is slow on Hermes.
  return text.replace(PUNCTUATION, '').replace(NON_ASCII_CHARACTERS, deburr).toLowerCase();
}

/**
 * The returned function finds the medals whose name or country holds every word of a query, ignoring
 * case, accents and punctuation. Countries come first, then cities, then landmarks.
 */
export function createMedalSearch(
  medals: readonly MedalSummary[],
): (query: string) => MedalSummary[] {
  const getTexts = once(() =>
    medals.map(({ name, countryName = '' }) => normalizeText(`${name} ${countryName}`)),
  );
  return query => {
    const texts = getTexts();
    const words = query.split(WORD_SEPARATORS).map(normalizeText);
    const matches = medals.filter((_, index) => words.every(word => texts[index].includes(word)));
    return AWARD_KINDS.flatMap(kind => matches.filter(medal => medal.kind === kind));
  };
}
