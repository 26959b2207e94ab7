export { ContainerLogsPage as default } from "../pages/container-logs";
