import type {SnapshotDefinition} from './definitions';
import type {Operation} from './operation';
import type {Outbox} from './outbox';
import {applyPendingOperations, shareEqualItems} from './snapshot';
import type {SnapshotCache} from './snapshotCache';

interface Derivation<Item> {
  confirmedItems: ReadonlyMap<string, Item>;
  operations: readonly Operation[];
  items: ReadonlyMap<string, Item>;
}

/**
 * What screens render: each snapshot with the outbox applied. It keeps the last
 * result, as `useMemo` would, so that all mounted screens share one derivation.
 */
export class DerivedState {
  private readonly snapshots: SnapshotCache;
  private readonly outbox: Outbox;
  private readonly lastDerivations = new Map<string, Derivation<unknown>>();

  constructor(snapshots: SnapshotCache, outbox: Outbox) {
    this.snapshots = snapshots;
    this.outbox = outbox;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribeSnapshots = this.snapshots.subscribe(listener);
    const unsubscribeOutbox = this.outbox.store.subscribe(listener);
    return () => {
      unsubscribeSnapshots();
      unsubscribeOutbox();
    };
  };

  /** The map and each item in it keep their identity while they are unchanged. */
  getItems<Item>(
    definition: SnapshotDefinition<Item>,
  ): ReadonlyMap<string, Item> {
    const confirmedItems = this.snapshots.getSnapshot(definition).items;
    const {operations} = this.outbox;
    const lastDerivation = this.lastDerivations.get(definition.name) as
      Derivation<Item> | undefined;
    if (
      lastDerivation?.confirmedItems === confirmedItems &&
      lastDerivation.operations === operations
    ) {
      return lastDerivation.items;
    }
    const items = shareEqualItems(
      lastDerivation?.items ?? confirmedItems,
      applyPendingOperations(definition, confirmedItems, operations),
    );
    this.lastDerivations.set(definition.name, {
      confirmedItems,
      operations,
      items,
    });
    return items;
  }
}
