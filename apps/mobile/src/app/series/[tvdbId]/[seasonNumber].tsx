export { SeasonPage as default } from "../../../pages/season";
