export { redirectSystemPath } from "../layouts/system-links";
