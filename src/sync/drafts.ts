import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {createTaskQueue} from '../utils/taskQueue';

import {parseStoredValue, readValues} from './storage';

const zDraft = z.record(z.string(), z.unknown());

/** A form's unsubmitted values, by field name. */
export type Draft = z.infer<typeof zDraft>;

/** One user's drafts: read from memory, and mirrored to the storage with one key each. */
export class DraftStore {
  private readonly drafts = new Map<string, Draft>();
  private readonly runExclusively = createTaskQueue();
  private readonly storage: AsyncStorage;
  private readonly keyPrefix: string;

  constructor(storage: AsyncStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  async load(): Promise<void> {
    for (const [key, json] of await readValues(this.storage, this.keyPrefix)) {
      const draft = parseStoredValue(zDraft, json);
      if (draft) {
        this.drafts.set(key.slice(this.keyPrefix.length), draft);
      }
    }
  }

  getDraft(draftKey: string): Draft | undefined {
    return this.drafts.get(draftKey);
  }

  setDraft(draftKey: string, draft: Draft): void {
    const json = JSON.stringify(draft);
    this.drafts.set(draftKey, JSON.parse(json));
    this.queueWrite(() =>
      this.storage.setItem(this.keyPrefix + draftKey, json),
    );
  }

  removeDraft(draftKey: string): void {
    if (this.drafts.delete(draftKey)) {
      this.queueWrite(() => this.storage.removeItem(this.keyPrefix + draftKey));
    }
  }

  /** Resolves once every earlier change has reached the storage or failed. */
  waitForWrites(): Promise<void> {
    return this.runExclusively(async () => {});
  }

  private queueWrite(write: () => Promise<void>): void {
    // The form still holds the values, and submitting it reports a storage failure.
    this.runExclusively(write).catch(() => {});
  }
}
