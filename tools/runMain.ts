/** Runs a command's main function, and turns a rejection into exit code 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((cause: unknown) => {
    console.error(cause);
    process.exitCode = 1;
  });
}
