export { ServerPage as default } from "../../pages/server";
