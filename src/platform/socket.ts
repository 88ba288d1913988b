import type {Unsubscribe} from './common';

export interface SocketOptions {
  url: string;
  accessToken: string;
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the handshake fails. */
  onClose(): void;
}

export interface Socket {
  /** Opens a WebSocket. The result closes it, after which no callback runs. */
  connect(options: SocketOptions): Unsubscribe;
}

/** Connects `webSocket` to the callbacks, and returns the function that closes it. */
export function observeWebSocket(
  webSocket: WebSocket,
  {onOpen, onMessage, onClose}: SocketOptions,
): Unsubscribe {
  webSocket.onopen = () => onOpen();
  webSocket.onmessage = event => onMessage(String(event.data));
  webSocket.onclose = () => onClose();
  return () => {
    webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
    webSocket.close();
  };
}
