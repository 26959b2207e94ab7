import { createContext } from "react";

/** The heights of the frosted bars that scrolling content must stay clear of. */
export const ScreenInsetsContext = createContext({ top: 0, bottom: 0 });
