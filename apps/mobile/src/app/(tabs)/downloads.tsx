import { createTabRoute } from "../../components/screen/boundary";
import { DownloadsPage } from "../../pages/downloads";

export default createTabRoute(DownloadsPage);
