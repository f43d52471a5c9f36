import { openDatabase } from './platform/database';
import { loadMasterKey } from './platform/masterKey';
import { createMessenger } from './platform/messenger';
import { serverSettings } from './platform/settings';
import { startServer } from './server';

async function main(): Promise<void> {
  const { env } = process;
  const { dataDir, databaseUrl } = serverSettings(env);
  const messenger = createMessenger(env);
  const database = await openDatabase({ url: databaseUrl, dataDir });
  const server = await startServer(env, database, loadMasterKey(env, dataDir), { now: Date.now, messenger });
  console.log(`Health Care Tracking is running at ${server.address}`);

  const shutDown = async (): Promise<void> => {
    await server.close();
    await database.close();
    process.exit(0);
  };
  process.once('SIGINT', shutDown).once('SIGTERM', shutDown);
}

main().catch((error: Error) => {
  console.error(`Could not start: ${error.message}`);
  process.exit(1);
});
