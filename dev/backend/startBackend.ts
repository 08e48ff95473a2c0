import { loadOptionalEnvFile } from './environment';
import { prepareBackend } from './prepareBackend';
import { exitWithError } from './prerequisiteError';
import { runProcesses } from './runProcesses';

async function startBackend(): Promise<void> {
  loadOptionalEnvFile();
  const { commands, summaryLines } = await prepareBackend();
  console.log(summaryLines.join('\n'));
  await runProcesses(commands, { killOthersOn: ['failure'] });
}

startBackend().catch(exitWithError);
