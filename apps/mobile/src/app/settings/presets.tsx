export { PresetsPage as default } from "../../pages/settings/presets";
