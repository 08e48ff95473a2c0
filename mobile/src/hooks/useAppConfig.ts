import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { AppConfig } from '../config';

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = useContext(AppConfigContext);
  invariant(config, 'useAppConfig requires an AppConfigContext provider');
  return config;
}
