export { DetailsPage as default } from "../../pages/details";
