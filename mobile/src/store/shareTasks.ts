import { shareTrip } from '../services/share/shareTrip';
import { createTaskHook } from './createTaskHook';

export const useShareTripTask = createTaskHook(shareTrip);
