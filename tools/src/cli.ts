import { readdirSync } from 'node:fs';

/** The names of the TypeScript modules in a folder, without their tests. */
export function listModules(folder: URL): string[] {
  return readdirSync(folder)
    .flatMap((file) => /^([\w-]+)\.ts$/.exec(file)?.[1] ?? [])
    .sort();
}

/** Runs a tool from the folder where npm was called. A failure is one line on standard error. */
export async function runTool(main: (args: string[]) => Promise<void>): Promise<void> {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
    process.exit(0);
  });
  try {
    process.chdir(process.env.INIT_CWD ?? '.');
    await main(process.argv.slice(2));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    process.stderr.write(`${cause.trim().replace(/\s*\n\s*/g, ' ')}\n`);
    process.exitCode = 1;
  }
}
