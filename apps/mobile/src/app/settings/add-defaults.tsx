export { AddDefaultsPage as default } from "../../pages/settings/add-defaults";
