import {observeWebSocket, type Socket} from '../socket';

// React Native's constructor takes a third argument, which the standard one lacks.
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: {headers: Record<string, string>},
) => WebSocket;

export const nativeSocket: Socket = {
  connect(options) {
    const webSocket = new (WebSocket as NativeWebSocket)(
      options.url,
      undefined,
      {
        headers: {Authorization: `Bearer ${options.accessToken}`},
      },
    );
    return observeWebSocket(webSocket, options);
  },
};
