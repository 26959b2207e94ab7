export { JoinPage as default } from "../pages/join";
