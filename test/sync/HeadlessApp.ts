import {randomUUID} from 'node:crypto';
import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';

import {createQueryClient} from '../../src/services/queryClient';
import {AccountManager} from '../../src/sync/accountManager';
import {getOperationStatus} from '../../src/sync/operation';
import {savedPlacesSnapshot} from '../../src/sync/savedPlaces/savedPlacesSnapshot';
import {createFakeTokenStorage} from '../fakes/tokenStorage';

/** The app's real data layer on a device of its own, with no React tree. */
export class HeadlessApp {
  storage = createAsyncStorage(randomUUID());
  readonly tokenStorage = createFakeTokenStorage();
  readonly clearDeviceData = async () => {};
  queryClient;
  manager: AccountManager;

  constructor(readonly apiUrl = 'https://forkmark.test') {}

  get engine() {
    return this.manager.store.getState().account.engine;
  }

  get api() {
    return this.manager.store.getState().account.api;
  }

  get phase() {
    return this.manager.store.getState().phase;
  }

  get operations() {
    return this.engine.outbox.operations;
  }

  get operationStatuses() {
    return this.operations.map(getOperationStatus);
  }

  /** What the screens would show. */
  get savedPlaces() {
    return this.getItems(savedPlacesSnapshot);
  }

  getItems(definition) {
    return [...this.engine.derived.getItems(definition).values()];
  }

  /** A cold start: only the storage and the tokens remain from an earlier run. */
  async start() {
    this.stop();
    this.queryClient = createQueryClient();
    this.manager = new AccountManager(this);
    await this.manager.restore();
  }

  async signIn(tokens) {
    await this.start();
    await this.manager.signIn(tokens);
  }

  /** Does not wait for running work, as the operating system would not. */
  stop() {
    void this.manager?.stop();
    this.queryClient?.clear();
  }
}
