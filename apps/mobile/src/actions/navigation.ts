import type { Service, ServiceType } from "@reelhand/models/service";
import { getTitlePath, type TitleSummary } from "@reelhand/models/title";
import type { Runtime } from "@reelhand/state/runtime";
import { findReachableUrl } from "@reelhand/state/services/clients";
import { t } from "@reelhand/translations";
import { AddIcon, ExternalIcon, MovieIcon, SeriesIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { atom, getDefaultStore } from "jotai";
import { closeAllSheets } from "../components/sheet/store";
import type { IconAction } from "./action";

/** The title that the user last tapped. Details draws it while its own queries load. */
export const openedTitleAtom = atom<TitleSummary | null>(null);

export const openTitle = (title: TitleSummary): void => {
	getDefaultStore().set(openedTitleAtom, title);
	router.push(getTitlePath(title));
};

export const createDetailsAction = (title: TitleSummary): IconAction => ({
	label: t("details.title"),
	icon: title.kind === "movie" ? MovieIcon : SeriesIcon,
	onPress: () => openTitle(title),
});

export const openPaywall = (): void => {
	closeAllSheets();
	router.push("/paywall");
};

export const openServiceEditor = (serviceId: string): void => router.push(`/services/${serviceId}`);

/** A screen opened by a link has nothing beneath it. */
export const navigateBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

export const createAddServiceAction = (type?: ServiceType): IconAction => ({
	label: t("services.add"),
	icon: AddIcon,
	onPress: () => router.push({ pathname: "/services/new", params: type && { type } }),
});

export const createWebPageAction = (label: string, url: string): IconAction => ({
	label,
	icon: ExternalIcon,
	onPress: () => void openBrowserAsync(url),
});

/** Opens a service's own web interface, at whichever of its addresses answers. */
export const createServicePageAction = (
	runtime: Runtime,
	label: string,
	service: Service,
): IconAction => ({
	label,
	icon: ExternalIcon,
	onPress: async () => void openBrowserAsync(await findReachableUrl(runtime, service)),
});
