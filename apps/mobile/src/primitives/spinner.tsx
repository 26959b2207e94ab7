import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { ColorName } from "./text";

export const Spinner = ({ color = "text" }: { color?: ColorName }): ReactElement => {
	const { t } = useTranslation();
	const { theme } = useUnistyles();
	return <ActivityIndicator aria-label={t("common.working")} color={theme.colors[color]} />;
};
