export { LaunchPage as default } from "../pages/launch";
