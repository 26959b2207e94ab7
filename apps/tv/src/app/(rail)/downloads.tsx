export { DownloadsPage as default } from "../../pages/downloads";
