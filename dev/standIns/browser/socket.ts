import {observeWebSocket, type Socket} from '../../../src/platform/socket';

/**
 * A browser cannot send headers with a handshake, so the token travels as a
 * subprotocol. Only the dev server accepts that: see server/dev/socket_auth.py.
 */
export const browserSocket: Socket = {
  connect: options =>
    observeWebSocket(
      new WebSocket(options.url, ['bearer', options.accessToken]),
      options,
    ),
};
