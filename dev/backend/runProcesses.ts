import concurrently, {
  type ConcurrentlyCommandInput,
  type ConcurrentlyOptions,
} from 'concurrently';

/** Runs `commands` with prefixed output until they exit or this process receives a signal. */
export async function runProcesses(
  commands: ConcurrentlyCommandInput[],
  options: Partial<ConcurrentlyOptions> = {},
): Promise<void> {
  const { result } = concurrently(commands, {
    prefixColors: ['auto'],
    padPrefix: true,
    ...options,
  });
  // concurrently has already printed the exit code of each failed process.
  await result.catch(() => {
    process.exitCode = 1;
  });
}
