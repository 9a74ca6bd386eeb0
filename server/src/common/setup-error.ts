/** A fault that the operator can mend. Its message alone says how. */
export class SetupError extends Error {}

export function runProgram(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
