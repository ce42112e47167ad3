/** Thrown out of a `Pace` once its work has been cancelled. */
export class Cancelled extends Error {}

/**
 * Long work awaits this between small steps. It reports progress (0 to 1),
 * lets the screen draw when that is due, and throws `Cancelled` when asked to.
 */
export type Pace = (fraction?: number) => Promise<void>;

/** Leaves room for one more step before the 100 ms that feels like a stall. */
const SLICE_MS = 50;

interface PaceOptions {
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
}

export const nextTurn = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

export function createPace({ signal, onProgress }: PaceOptions = {}): Pace {
  let sliceStart = Date.now();
  return async fraction => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      if (fraction !== undefined) {
        onProgress?.(fraction);
      }
      await nextTurn();
      sliceStart = Date.now();
    }
    if (signal?.aborted) {
      throw new Cancelled();
    }
  };
}

/** The pace of a stage that fills `from` to `to` of the progress bar. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  let reached = 0;
  return (fraction = reached) => {
    reached = fraction;
    return pace(from + (to - from) * fraction);
  };
}
