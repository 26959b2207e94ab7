export { TabsLayout as default } from "../../layouts/tabs-layout";
