import { createTabRoute } from "../../components/screen/boundary";
import { CalendarPage } from "../../pages/calendar";

export default createTabRoute(CalendarPage);
