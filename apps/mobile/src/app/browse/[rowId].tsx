export { BrowsePage as default } from "../../pages/discover/browse";
