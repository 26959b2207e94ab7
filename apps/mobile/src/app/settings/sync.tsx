export { SyncPage as default } from "../../pages/settings/sync";
