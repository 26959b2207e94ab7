export { RailLayout as default } from "../../layouts/rail-layout";
