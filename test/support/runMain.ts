/** Runs a program's main function. Bare Hermes would drop a rejection without a word, and exit as if all were well. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) =>
    setTimeout(() => {
      throw error;
    }),
  );
}
