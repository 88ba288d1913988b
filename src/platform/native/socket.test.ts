import {nativeSocket} from './socket';

function connectSocket() {
  const webSocket = {close: jest.fn()};
  const constructor = jest.fn(() => webSocket);
  globalThis.WebSocket = constructor;
  const close = nativeSocket.connect({
    url: 'wss://forkmark.test/ws',
    accessToken: 'token',
  });
  return {constructor, webSocket, close};
}

test('sends the access token as a header of the handshake', () => {
  expect(connectSocket().constructor).toHaveBeenCalledWith(
    'wss://forkmark.test/ws',
    undefined,
    {
      headers: {Authorization: 'Bearer token'},
    },
  );
});

test('does not report a close that the app asked for', () => {
  const {webSocket, close} = connectSocket();

  close();

  expect(webSocket.close).toHaveBeenCalled();
  expect(webSocket.onclose).toBeNull();
});
