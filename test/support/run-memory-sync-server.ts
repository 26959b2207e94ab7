import { startDevSyncServer } from "../../dev/servers/sync";

console.log((await startDevSyncServer()).url);
