import { program } from 'commander';
import { range } from 'es-toolkit';

import { SyncSimulation } from './SyncSimulation';

async function runSimulations(options: { seedCount: number; firstSeed: number }): Promise<void> {
  const seeds = range(options.firstSeed, options.firstSeed + options.seedCount);
  let failureCount = 0;
  for (const seed of seeds) {
    await new SyncSimulation(seed).run().catch((error: Error) => {
      failureCount += 1;
      console.error(`Seed ${seed} failed: ${error.message}`);
    });
  }
  console.log(`${seeds.length - failureCount} of ${seeds.length} seeds converged`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void program
  .description('Simulates three phones that edit and sync one account over an unreliable network')
  .option('--seed-count <count>', 'number of simulations', Number, 1000)
  .option('--first-seed <seed>', 'seed of the first simulation', Number, 0)
  .action(runSimulations)
  .parseAsync();
