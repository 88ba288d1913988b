import {act} from '@testing-library/react-native';

import type {SocketOptions} from '../../src/platform';
import type {RealtimeEvent} from '../../src/types/api';

/** A socket whose handshake stays unanswered until the test accepts or drops it. */
export function createFakeSocket() {
  let connection: SocketOptions | null = null;

  function getConnection(): SocketOptions {
    if (connection === null) {
      throw new Error('The app has no socket connection.');
    }
    return connection;
  }

  return {
    connect: jest.fn((options: SocketOptions) => {
      connection = options;
      return () => {
        connection = null;
      };
    }),
    hasConnection: () => connection !== null,
    acceptConnection: () => act(async () => getConnection().onOpen()),
    emitEvent: (event: RealtimeEvent) =>
      act(async () => getConnection().onMessage(JSON.stringify(event))),
    dropConnection: () =>
      act(async () => {
        const {onClose} = getConnection();
        connection = null;
        onClose();
      }),
  };
}
