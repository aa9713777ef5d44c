/** Runs an entry point. A failure prints its message and exits with status 1. */
export async function runProgram(program: () => Promise<unknown>): Promise<void> {
  try {
    await program();
  } catch (error) {
    const isDefect = error instanceof TypeError || error instanceof ReferenceError;
    console.error(error instanceof Error && !isDefect ? error.message : error);
    process.exit(1);
  }
}
