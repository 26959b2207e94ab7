// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance } from "i18next";
import add from "./en/add.json";
import backup from "./en/backup.json";
import calendar from "./en/calendar.json";
import common from "./en/common.json";
import companion from "./en/companion.json";
import details from "./en/details.json";
import discover from "./en/discover.json";
import downloads from "./en/downloads.json";
import errors from "./en/errors.json";
import library from "./en/library.json";
import server from "./en/server.json";
import services from "./en/services.json";
import settings from "./en/settings.json";
import sync from "./en/sync.json";
import tv from "./en/tv.json";
import unlock from "./en/unlock.json";
import values from "./en/values.json";

const english = {
	add,
	backup,
	calendar,
	common,
	companion,
	details,
	discover,
	downloads,
	errors,
	library,
	server,
	services,
	settings,
	sync,
	tv,
	unlock,
	values,
};

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof english };
	}
}

export const i18n = createInstance();

// Text is never rendered as HTML, so values need no escaping.
void i18n.init({
	lng: "en",
	resources: { en: { translation: english } },
	initAsync: false,
	interpolation: { escapeValue: false },
});

/** For code outside components. Components use `useTranslation`. */
export const t = i18n.getFixedT(null, "translation");
