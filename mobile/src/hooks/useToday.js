import { useSyncExternalStore } from 'react';
import { currentDay, onTimePassing } from '../services/clock';

export const useToday = () => useSyncExternalStore(onTimePassing, currentDay);
