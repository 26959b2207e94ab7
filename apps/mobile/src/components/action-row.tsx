import { LockIcon } from "@reelhand/ui/icons";
import type { ReactElement } from "react";
import type { Action } from "../actions/action";
import { useAction } from "../hooks/use-action";
import { Icon } from "../primitives/icon";
import { Spinner } from "../primitives/spinner";
import { Chevron, Row } from "./row";

type Props = Action & { subtitle?: string; hasChevron?: boolean };

export const ActionRow = ({ subtitle, hasChevron = false, ...action }: Props): ReactElement => {
	const { onPress, isDisabled, isLocked, isBusy } = useAction(action);
	const color = action.isDestructive ? "danger" : "text";
	return (
		<Row
			title={action.label}
			titleColor={color}
			subtitle={subtitle}
			leading={isBusy ? <Spinner /> : action.icon && <Icon icon={action.icon} color={color} />}
			trailing={
				isLocked ? <Icon icon={LockIcon} size={16} color="neutral" /> : hasChevron && <Chevron />
			}
			isDisabled={isDisabled}
			onPress={onPress}
		/>
	);
};
