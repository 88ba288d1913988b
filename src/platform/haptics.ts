export type HapticEffect = 'selection' | 'impact';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}
