import { useEffect, useState } from 'react';

const loadedData = new Map<() => Promise<unknown>, unknown>();

/**
 * The result of `loadData`, which imports a module of the bundle, or undefined until it has loaded.
 * From then on every component has it on its first render, so that list rows do not flicker.
 */
export function useBundledData<Data>(loadData: () => Promise<Data>): Data | undefined {
  const [data, setData] = useState(() => loadedData.get(loadData) as Data | undefined);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    if (data === undefined) {
      loadData().then(result => {
        loadedData.set(loadData, result);
        setData(result);
      }, setError);
    }
  }, [data, loadData]);

  if (error) {
    throw error;
  }
  return data;
}
