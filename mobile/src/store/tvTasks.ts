import { castSlideshow } from '../services/tv/castSlideshow';
import { runSlideshow } from '../services/tv/runSlideshow';
import { createTaskHook } from './createTaskHook';

export const useSlideshowTask = createTaskHook(runSlideshow);
export const useCastTask = createTaskHook(castSlideshow);
