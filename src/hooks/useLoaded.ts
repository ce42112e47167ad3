import { useEffect, useState } from 'react';

interface Outcome<T> {
  value?: T;
  error?: unknown;
}

/**
 * The outcome of `load`, which runs again whenever it changes. `release` gets
 * each value that is no longer wanted, a late one included.
 */
export function useLoaded<T>(
  load: () => Promise<T>,
  release?: (value: T) => void,
): Outcome<T> {
  const [state, setState] = useState<Outcome<T> & { load?: unknown }>({});

  useEffect(() => {
    let wanted = true;
    const loading = load();
    loading.then(
      value => wanted && setState({ load, value }),
      error => wanted && setState({ load, error }),
    );
    return () => {
      wanted = false;
      loading.then(release, () => {});
    };
  }, [load, release]);

  return state.load === load ? state : {};
}
