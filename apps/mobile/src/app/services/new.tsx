export { NewServicePage as default } from "../../pages/service-editor";
