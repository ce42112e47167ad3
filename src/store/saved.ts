import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/types';
import { createQueue } from '@/tasks/queue';
import { NO_SPACE, writing } from '@/UserError';
import type { Notices } from './notices';

const FORMAT_VERSION = 1;
const AUTOSAVE_MS = 500;
const RETRY_MS = 5000;

/** The stored data comes from a later release, and is left untouched. */
export class NewerFormat extends Error {}

export interface Format<T> {
  key: string;
  /** The value of a fresh install. */
  initial: T;
  /** Keeps all that is valid in `data`, and says whether anything was not. */
  parse(data: unknown): { value: T; damaged: boolean };
}

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

/** A value that is kept in memory and saves itself under one key. */
export function createSaved<T>(
  keyValue: KeyValueStore,
  format: Format<T>,
  notices: Notices,
) {
  const store = createStore(() => ({ value: format.initial, failing: false }));
  const get = () => store.getState().value;
  const inTurn = createQueue();
  let loaded = false;
  let unsaved = false;
  let damagedText: string | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function write(value: T) {
    if (!loaded) {
      throw new Error(`${format.key} must be read before it is written`);
    }
    if (damagedText !== null) {
      await keyValue.set(`${format.key}.setAside.${Date.now()}`, damagedText);
      damagedText = null;
    }
    await keyValue.set(
      format.key,
      JSON.stringify({ version: FORMAT_VERSION, data: value }),
    );
  }

  function saveAfter(delayMs: number) {
    unsaved = true;
    clearTimeout(timer);
    timer = setTimeout(flush, delayMs);
  }

  /** Saves now what is pending. False if that failed: it stays pending. */
  const flush = () =>
    inTurn(async () => {
      if (!unsaved) {
        return true;
      }
      unsaved = false;
      clearTimeout(timer);
      try {
        await write(get());
        store.setState({ failing: false });
        return true;
      } catch {
        saveAfter(RETRY_MS);
        if (!store.getState().failing) {
          store.setState({ failing: true });
          notices.show(NO_SPACE);
        }
        return false;
      }
    });

  return {
    store,
    get,
    flush,

    /** Resolves with whether anything was damaged. A failed read rejects. */
    async load() {
      const text = await keyValue.get(format.key);
      if (text !== null) {
        const stored = v.safeParse(envelope, text);
        if (stored.success && stored.output.version > FORMAT_VERSION) {
          throw new NewerFormat();
        }
        const { value, damaged } = format.parse(
          stored.success ? stored.output.data : undefined,
        );
        store.setState({ value });
        if (damaged) {
          damagedText = text;
          saveAfter(0);
        }
      }
      loaded = true;
      return damagedText !== null;
    },

    /** Changes the value at once, and saves it when the edits pause. */
    change(update: (value: T) => T) {
      store.setState({ value: update(get()) });
      saveAfter(AUTOSAVE_MS);
    },

    /** Saves a change first: if that fails, it never happened. */
    commit: (update: (value: T) => T) =>
      inTurn(async () => {
        await writing(write(update(get())));
        store.setState({ value: update(get()) });
      }),
  };
}

export type Saved<T> = ReturnType<typeof createSaved<T>>;
