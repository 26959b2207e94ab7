import { ScreenVisibilityContext } from "@reelhand/state/runtime-context";
import { WarningIcon } from "@reelhand/ui/icons";
import { useIsFocused } from "expo-router";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { MessageView } from "../message-view";
import { Screen } from ".";
import { ScrollBody } from "./scroll-body";

const ScreenError = ({
	resetErrorBoundary,
	isTab,
}: FallbackProps & { isTab: boolean }): ReactElement => {
	const { t } = useTranslation();
	return (
		<Screen title="" isTab={isTab}>
			<ScrollBody>
				<MessageView
					icon={WarningIcon}
					title={t("errors.screenTitle")}
					text={t("errors.screenText")}
					action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
				/>
			</ScrollBody>
		</Screen>
	);
};

/** Wraps a route: it confines a render error to that route and pauses its queries while it is hidden. */
export const ScreenBoundary = ({
	isTab = false,
	children,
}: PropsWithChildren<{ isTab?: boolean }>): ReactElement => (
	<ScreenVisibilityContext value={useIsFocused()}>
		<ErrorBoundary fallbackRender={(props) => <ScreenError {...props} isTab={isTab} />}>
			{children}
		</ErrorBoundary>
	</ScreenVisibilityContext>
);

/** Headless tabs have no `screenLayout` option, so each tab's route applies the boundary itself. */
export const createTabRoute =
	(Page: ComponentType): ComponentType =>
	() => (
		<ScreenBoundary isTab>
			<Page />
		</ScreenBoundary>
	);
