/** Something that the developer must install or start. The message is one line that names the fix. */
export class PrerequisiteError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
}
