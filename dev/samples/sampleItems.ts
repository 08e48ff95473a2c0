import { AMERICAN_WEST } from './itineraries/americanWest';
import { HOME } from './itineraries/home';
import { IBERIA } from './itineraries/iberia';
import { ICELAND } from './itineraries/iceland';
import { ITALY } from './itineraries/italy';
import { JAPAN } from './itineraries/japan';
import type { Shot, Visit } from './itineraries/visit';

export interface SampleItem extends Omit<Shot, 'scene'>, Omit<Visit, 'shots'> {
  fileName: string;
}

function listVisitItems({ shots, ...visit }: Visit): SampleItem[] {
  return shots.map(shot => {
    const timestamp = `${visit.date}_${shot.time}`.replaceAll(/[-:]/g, '');
    const fileName = shot.format === 'video' ? `VID_${timestamp}.mp4` : `IMG_${timestamp}.jpg`;
    return { ...visit, ...shot, fileName };
  });
}

export function getCaptureTime({ date, time, utcOffset }: SampleItem): Date {
  return new Date(`${date}T${time}${utcOffset}`);
}

export const SAMPLE_ITEMS: SampleItem[] = [HOME, AMERICAN_WEST, IBERIA, JAPAN, ITALY, ICELAND]
  .flat()
  .flatMap(listVisitItems);
