import { readdirSync } from 'node:fs';
import path from 'node:path';

import { type Command, program } from 'commander';

interface CommandModule {
  command: Command;
}

async function runProgram(): Promise<void> {
  program.name('inspect').description("Runs the app's own services from the shell and prints JSON");
  const fileNames = readdirSync(path.join(__dirname, 'commands'));
  for (const fileName of fileNames.filter(name => !name.endsWith('.test.ts'))) {
    const { command } = (await import(`./commands/${fileName}`)) as CommandModule;
    program.addCommand(command);
  }
  await program.parseAsync();
}

runProgram().catch((error: Error) => program.error(`error: ${error.message}`));
