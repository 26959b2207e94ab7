import { createTabRoute } from "../../components/screen/boundary";
import { DiscoverPage } from "../../pages/discover";

export default createTabRoute(DiscoverPage);
