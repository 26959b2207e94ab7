import { MAX_SEARCH_LENGTH } from "@reelhand/state/discover/search";
import { CloseIcon, SearchIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Input } from "../../primitives/input";
import { IconButton } from "../icon-button";

type Props = {
	label: string;
	value: string;
	onChange: (value: string) => void;
	onSubmit?: () => void;
};

export const SearchField = ({ label, value, onChange, onSubmit }: Props): ReactElement => {
	const { t } = useTranslation();
	const clearButton = (
		<IconButton label={t("common.clearSearch")} icon={CloseIcon} onPress={() => onChange("")} />
	);
	return (
		<Input
			role="searchbox"
			label={label}
			placeholder={label}
			icon={SearchIcon}
			value={value}
			onChangeText={onChange}
			maxLength={MAX_SEARCH_LENGTH}
			returnKeyType="search"
			onSubmitEditing={onSubmit}
			trailing={value !== "" && clearButton}
		/>
	);
};
