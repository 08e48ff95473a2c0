import { useBundledData } from './useBundledData';

async function loadFlags(): Promise<Record<string, string | undefined>> {
  return (await import('../generated/flags.json')).default;
}

/** Undefined until the flags have loaded, and for a `countryCode` that has none. */
export function useFlagXml(countryCode: string): string | undefined {
  return useBundledData(loadFlags)?.[countryCode];
}
