import { createTabRoute } from "../../components/screen/boundary";
import { LibraryPage } from "../../pages/library";

export default createTabRoute(LibraryPage);
