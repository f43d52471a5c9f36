import { Console } from 'node:console';
import { listModules, runTool } from '../cli';

type Command = (args: string[]) => AsyncIterable<object>;

const commands = new URL('commands/', import.meta.url);

// Whatever a library logs must stay out of the JSON Lines.
globalThis.console = new Console(process.stderr);

await runTool(async ([name = '', ...args]) => {
  const known = listModules(commands);
  if (!known.includes(name)) {
    const cause = name ? `Unknown command "${name}"` : 'No command given';
    throw new Error(`${cause}. Use one of: ${known.join(', ')}.`);
  }
  const command: Command = (await import(new URL(`${name}.ts`, commands).href)).default;
  for await (const line of command(args)) {
    process.stdout.write(`${JSON.stringify(line)}\n`);
  }
});
