import { impactAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from './haptics';

export const phoneHaptics: Haptics = {
  playImpact: () => void impactAsync(),
  playSelection: () => void selectionAsync(),
};
