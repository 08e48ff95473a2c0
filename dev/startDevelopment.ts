import { loadOptionalEnvFile } from './backend/environment';
import { getBackendUrl, prepareBackend, type PreparedBackend } from './backend/prepareBackend';
import { exitWithError, PrerequisiteError } from './backend/prerequisiteError';
import { runProcesses } from './backend/runProcesses';

function continueWithoutBackend(error: unknown): PreparedBackend {
  if (!(error instanceof PrerequisiteError)) {
    throw error;
  }
  return { commands: [], summaryLines: [`${error.message} Until then the app runs as a guest.`] };
}

async function startDevelopment(): Promise<void> {
  loadOptionalEnvFile();
  const backend = await prepareBackend().catch(continueWithoutBackend);
  const env = {
    API_URL: process.env.API_URL || getBackendUrl(),
    STORE_URL: process.env.STORE_URL || 'https://wayprint.example/app',
    PREVIEW_PORT: process.env.PREVIEW_PORT || '5173',
    RCT_METRO_PORT: process.env.RCT_METRO_PORT || '8081',
  };
  const summaryLines = [
    `Preview        http://127.0.0.1:${env.PREVIEW_PORT}`,
    `Metro          http://127.0.0.1:${env.RCT_METRO_PORT}`,
    ...backend.summaryLines,
  ];
  console.log(summaryLines.join('\n'));
  await runProcesses([
    ...backend.commands,
    { name: 'metro', command: 'npm run -s start -w mobile', env },
    { name: 'preview', command: 'npm run -s dev:preview', env },
  ]);
}

startDevelopment().catch(exitWithError);
