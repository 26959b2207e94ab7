export { ServicesPage as default } from "../../pages/services";
