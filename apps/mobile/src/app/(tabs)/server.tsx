import { createTabRoute } from "../../components/screen/boundary";
import { ServerPage } from "../../pages/server";

export default createTabRoute(ServerPage);
