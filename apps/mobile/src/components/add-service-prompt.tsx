import type { ServiceType } from "@reelhand/models/service";
import type { IconComponent } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createAddServiceAction } from "../actions/navigation";
import { MessageView } from "./message-view";
import { ScrollBody } from "./screen/scroll-body";

type Props = { icon: IconComponent; text: string; type?: ServiceType };

export const AddServicePrompt = ({ icon, text, type }: Props): ReactElement => {
	const { t } = useTranslation();
	return (
		<ScrollBody>
			<MessageView
				icon={icon}
				title={t("services.nothingConnected")}
				text={text}
				action={createAddServiceAction(type)}
			/>
		</ScrollBody>
	);
};
