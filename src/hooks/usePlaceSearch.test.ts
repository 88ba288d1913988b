import {act, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import {createPlace} from '../../test/factories';
import {renderDataHook} from '../../test/renderDataHook';
import {usePlaceSearch} from './usePlaceSearch';

const SEARCH = 'GET /places/search';

function useSubject() {
  const [text, setText] = useState('');
  return {...usePlaceSearch(text, null), setText};
}

test('a slow earlier response does not replace a newer one', async () => {
  const places = [createPlace({name: 'Fazer'}), createPlace({name: 'Fafa’s'})];
  const {result, server} = await renderDataHook(useSubject, {places});
  const deliverSlowResponse = server.delayNextResponse(SEARCH);
  act(() => result.current.setText('fa'));
  await waitFor(() => expect(server.getRequests(SEARCH)).toHaveLength(1));
  act(() => result.current.setText('fazer'));
  await waitFor(() => expect(result.current.places).toHaveLength(1));

  await act(async () => deliverSlowResponse());

  expect(result.current.places).toMatchObject([{name: 'Fazer'}]);
});

test('a search without a connection reports a connection error', async () => {
  const {result, setOnline} = await renderDataHook(useSubject);
  await setOnline(false);

  act(() => result.current.setText('fazer'));

  await waitFor(() =>
    expect(result.current.error?.isConnectionError).toBe(true),
  );
});
