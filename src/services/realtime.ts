import type {Socket, Unsubscribe} from '../platform';
import type {RealtimeEvent} from '../types/api';
import {zRealtimeEvent} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';
import {fetchCurrentUser} from './users';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

interface RealtimeOptions {
  api: ApiClient;
  apiUrl: string;
  socket: Socket;
  /** Events may have been missed before this call. */
  onConnect(): void;
  onEvent(event: RealtimeEvent): void;
}

/** Doubles with each failure. The jitter staggers the clients' reconnections after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** Keeps `/ws` open until the returned function is called or the session ends. */
export function connectRealtime({
  api,
  apiUrl,
  socket,
  onConnect,
  onEvent,
}: RealtimeOptions): Unsubscribe {
  let failureCount = 0;
  let isStopped = false;
  let closeSocket: Unsubscribe | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    if (isStopped || api.session?.isEnded !== false) {
      return;
    }
    closeSocket = socket.connect({
      url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`,
      accessToken: api.session.tokens.accessToken,
      onOpen() {
        failureCount = 0;
        onConnect();
      },
      onMessage(text) {
        // A newer server may send types that this version does not know.
        const event = zRealtimeEvent.safeParse(JSON.parse(text)).data;
        if (event) {
          onEvent(event);
        }
      },
      onClose: scheduleReconnect,
    });
  }

  function scheduleReconnect(): void {
    if (isStopped || api.session?.isEnded) {
      return;
    }
    // A failed handshake does not say why. An HTTP call renews an expired token,
    // and ends the session if the sign-in was revoked.
    reconnectTimer = setTimeout(
      () => fetchCurrentUser(api).then(openSocket, scheduleReconnect),
      getReconnectDelayMs(failureCount++),
    );
  }

  openSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    closeSocket?.();
  };
}
