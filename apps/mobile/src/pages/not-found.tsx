import { LinkIcon } from "@reelhand/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MessageView } from "../components/message-view";
import { Screen } from "../components/screen";
import { ScrollBody } from "../components/screen/scroll-body";

export const NotFoundPage = (): ReactElement => {
	const { t } = useTranslation();
	return (
		<Screen title="">
			<ScrollBody>
				<MessageView
					icon={LinkIcon}
					title={t("common.notFound.title")}
					text={t("common.notFound.text")}
					action={{
						label: t("common.notFound.action"),
						onPress: () => router.dismissTo("/discover"),
					}}
				/>
			</ScrollBody>
		</Screen>
	);
};
