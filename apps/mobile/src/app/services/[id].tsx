export { EditServicePage as default } from "../../pages/service-editor";
