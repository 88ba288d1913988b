import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {nanoid} from 'nanoid';
import {createStore} from 'zustand/vanilla';

import type {ApiError} from '../services/apiError';
import {createTaskQueue} from '../utils/taskQueue';
import type {Write} from './definitions';
import {migrateValue} from './migrations';
import {findBlockedOperations, zOperation, type Operation} from './operation';
import {getOperationDefinition, isOperationType} from './registry';
import {parseStoredValue, readValues} from './storage';

type UnstampedOperation = Omit<Operation, 'sequence' | 'updatedAt'>;

function createOperation(write: Write): UnstampedOperation {
  const {id = nanoid(), definition, payload} = write;
  return {
    formatVersion: 1,
    id,
    type: definition.type,
    payload,
    entityIds: getOperationDefinition(definition.type).getEntityIds(payload),
    attempts: 0,
    lastError: null,
  };
}

/**
 * One user's unsent writes, in queue order, with one storage key each. Every
 * change reaches the storage before it reaches `store`.
 */
export class Outbox {
  readonly store = createStore<readonly Operation[]>(() => []);
  private readonly runExclusively = createTaskQueue();
  private readonly storage: AsyncStorage;
  private readonly keyPrefix: string;
  private readonly getServerTime: () => number;

  constructor(
    storage: AsyncStorage,
    keyPrefix: string,
    getServerTime: () => number,
  ) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.getServerTime = getServerTime;
  }

  get operations(): readonly Operation[] {
    return this.store.getState();
  }

  /** An entry that this version cannot read is skipped, and stays in the storage. */
  async load(): Promise<void> {
    const values = await readValues(this.storage, this.keyPrefix);
    const operations = [...values.values()]
      .flatMap(json => parseStoredValue(zOperation, json) ?? [])
      .filter(operation => isOperationType(operation.type))
      .map(operation => ({
        ...operation,
        payload: migrateValue(operation.type, operation.payload),
      }))
      .sort((a, b) => a.sequence - b.sequence);
    this.store.setState(operations, true);
  }

  /** Stores all of `writes` or none. */
  add(writes: Write[]): Promise<void> {
    return this.runExclusively(() =>
      this.appendOperations(writes.map(createOperation)),
    );
  }

  /**
   * Moves a rejected operation to the end of the queue as a change made now.
   * The operations that it held back follow, or they would lose to it. The
   * server records no key for a refused write, so the ids stay valid.
   */
  requeue(operationId: string): Promise<void> {
    return this.runExclusively(async () => {
      const [rejected, ...dependents] = findBlockedOperations(
        this.operations,
        ({id}) => id === operationId,
      );
      if (!rejected?.lastError?.isRefusal) {
        return;
      }
      const prerequisites =
        getOperationDefinition(rejected.type).getPrerequisites?.(
          rejected.payload,
          rejected.lastError.code,
        ) ?? [];
      await this.appendOperations([
        ...prerequisites.map(createOperation),
        {...rejected, attempts: 0, lastError: null},
        ...dependents,
      ]);
    });
  }

  recordFailure(
    operationId: string,
    {code, message, isRefusal}: ApiError,
  ): Promise<void> {
    return this.runExclusively(async () => {
      const operation = this.operations.find(({id}) => id === operationId);
      if (operation) {
        const attempts = operation.attempts + 1;
        const lastError = {code, message, isRefusal};
        await this.storeOperations([{...operation, attempts, lastError}]);
      }
    });
  }

  remove(operationId: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.storage.removeItem(this.keyPrefix + operationId);
      const operations = this.operations.filter(({id}) => id !== operationId);
      this.store.setState(operations, true);
    });
  }

  /** Gives each operation a sequence and a time after those of the whole queue. */
  private async appendOperations(
    unstamped: UnstampedOperation[],
  ): Promise<void> {
    const lastOperation = this.operations.at(-1);
    const firstSequence = lastOperation ? lastOperation.sequence + 1 : 0;
    const firstTime = Math.max(
      this.getServerTime(),
      lastOperation ? Date.parse(lastOperation.updatedAt) + 1 : 0,
    );
    const operations = unstamped.map((operation, index) => ({
      ...operation,
      sequence: firstSequence + index,
      updatedAt: new Date(firstTime + index).toISOString(),
    }));
    await this.storeOperations(operations);
  }

  private async storeOperations(operations: Operation[]): Promise<void> {
    await this.storage.setMany(
      Object.fromEntries(
        operations.map(operation => [
          this.keyPrefix + operation.id,
          JSON.stringify(operation),
        ]),
      ),
    );
    const changedIds = new Set(operations.map(({id}) => id));
    const nextOperations = this.operations
      .filter(({id}) => !changedIds.has(id))
      .concat(operations)
      .sort((a, b) => a.sequence - b.sequence);
    this.store.setState(nextOperations, true);
  }
}
