import { chunk, partition } from 'es-toolkit';

import type { MedalSummary } from '../../domain/awards/medal';
import { formatNumber } from '../../domain/format';
import { getAwardId } from '../../domain/trips/recordIds';

export type MedalRow = { id: string; isEarned: boolean } & (
  | { type: 'heading'; title: string; note?: string }
  | { type: 'medals'; medals: MedalSummary[] }
  | { type: 'earnedFooter'; hint?: string }
);

export interface MedalRowOptions {
  columnCount: number;
  /** Shown while none of the medals is earned. */
  emptyHint: string;
  lockedNote?: string;
}

/** Flattens the Earned and Locked sections into the rows of one virtualized list. */
export function buildMedalRows(
  medals: MedalSummary[],
  { columnCount, emptyHint, lockedNote }: MedalRowOptions,
): MedalRow[] {
  const [earned, locked] = partition(medals, medal => medal.firstVisit !== undefined);

  function splitIntoRows(sectionMedals: MedalSummary[]): MedalRow[] {
    return chunk(sectionMedals, columnCount).map(rowMedals => ({
      type: 'medals',
      id: getAwardId(rowMedals[0]),
      isEarned: sectionMedals === earned,
      medals: rowMedals,
    }));
  }

  const note = `${formatNumber(earned.length)} of ${formatNumber(medals.length)}`;
  const hint = earned.length === 0 ? emptyHint : undefined;
  const earnedRows: MedalRow[] = [
    { type: 'heading', id: 'earned', isEarned: true, title: 'Earned', note },
    ...splitIntoRows(earned),
    { type: 'earnedFooter', id: 'earnedFooter', isEarned: true, hint },
  ];
  if (locked.length === 0) {
    return earnedRows;
  }
  return [
    ...earnedRows,
    { type: 'heading', id: 'locked', isEarned: false, title: 'Locked', note: lockedNote },
    ...splitIntoRows(locked),
  ];
}
