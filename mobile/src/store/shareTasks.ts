import type { TripShare } from '../domain/share/tripShare';
import { type ShareProgress, shareTrip } from '../services/share/shareTrip';
import { createTaskHook } from './createTaskHook';

export const useShareTripTask = createTaskHook<TripShare, void, ShareProgress>(shareTrip);
