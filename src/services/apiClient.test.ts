import axios, {AxiosError} from 'axios';

import {InMemoryServer} from '../../test/server';
import {ApiClient} from './apiClient';
import {fetchAppConfig} from './appConfig';

const API_URL = 'https://forkmark.test';

function setUpClient() {
  const server = new InMemoryServer();
  server.install();
  return {server, api: new ApiClient(API_URL)};
}

test('a refusal carries the server’s message', async () => {
  const {server, api} = setUpClient();
  server.refuseNext('GET /config', 409, 'duplicate', 'Request already sent');

  await expect(fetchAppConfig(api)).rejects.toMatchObject({
    code: 'duplicate',
    message: 'Request already sent',
    isRefusal: true,
  });
});

test('a body that does not match its schema is an error', async () => {
  const {server, api} = setUpClient();
  server.on('GET /config', () => ({min_supported_version: 7}));

  await expect(fetchAppConfig(api)).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('a call times out after 15 seconds, as a connection error', async () => {
  const adapter = jest.fn(() =>
    Promise.reject(new AxiosError('Timeout', AxiosError.ECONNABORTED)),
  );
  axios.defaults.adapter = adapter;

  await expect(fetchAppConfig(new ApiClient(API_URL))).rejects.toMatchObject({
    code: 'timeout',
    isConnectionError: true,
  });
  expect(adapter.mock.calls).toMatchObject([[{timeout: 15_000}]]);
});
