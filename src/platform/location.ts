import type {PermissionRationale, Position, Unsubscribe} from './common';

export type PositionUpdate =
  | {status: 'located'; position: Position}
  | {status: 'denied'}
  | {status: 'unavailable'};

/** The foreground position. Screens read it through `useUserPosition`. */
export interface LocationProvider {
  /** Prompts if the system still allows it. `watchPosition` reports the answer. */
  requestPermission(rationale?: PermissionRationale): Promise<void>;
  /** Reports the current position and later moves. Never prompts. */
  watchPosition(listener: (update: PositionUpdate) => void): Unsubscribe;
}
