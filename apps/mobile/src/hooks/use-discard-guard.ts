import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { navigateBack } from "../actions/navigation";
import { openConfirmation } from "../components/sheet/confirmation";

/** Asks before leaving a screen that `hasChanges`. Returns a function that leaves without asking. */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [isLeaving, setIsLeaving] = useState(false);
	usePreventRemove(hasChanges && !isLeaving, ({ data }) =>
		openConfirmation({
			title: t("common.discard.title"),
			message: t("common.discard.message"),
			confirmLabel: t("common.discard.confirm"),
			onConfirm: () => navigation.dispatch(data.action),
		}),
	);
	useEffect(() => {
		if (isLeaving) {
			navigateBack();
		}
	}, [isLeaving]);
	return () => setIsLeaving(true);
};
