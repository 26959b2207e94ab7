import type { Service } from "@reelhand/models/service";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectPill } from "./select";

type Props = {
	services: Service[];
	selectedId: string | null;
	onSelect: (serviceId: string | null) => void;
};

/** Hidden if there is only one service to choose. */
export const ServiceFilter = ({ services, selectedId, onSelect }: Props): ReactNode => {
	const { t } = useTranslation();
	const options = [
		{ value: null, label: t("common.allServers") },
		...services.map(({ id, name }) => ({ value: id, label: name })),
	];
	return (
		services.length > 1 && (
			<SelectPill
				label={t("common.server")}
				options={options}
				selectedValue={selectedId}
				onSelect={onSelect}
			/>
		)
	);
};
