export { IntentPage as default } from "../../pages/intent";
