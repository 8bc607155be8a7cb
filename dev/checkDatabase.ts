import { requireDatabaseServer } from './databases';

await requireDatabaseServer();
