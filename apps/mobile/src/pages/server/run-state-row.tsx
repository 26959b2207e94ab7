import type { Container, VirtualMachine } from "@reelhand/models/unraid";
import { useIsCommandPending } from "@reelhand/state/command";
import { describeRunState } from "@reelhand/ui/statuses";
import type { PropsWithChildren, ReactElement } from "react";
import { Row } from "../../components/row";
import { Spinner } from "../../primitives/spinner";
import { StatusLabel } from "../../primitives/status-label";

type Props = PropsWithChildren<{
	item: Container | VirtualMachine;
	subtitle?: string;
	onPress?: () => void;
}>;

/** A container or VM. It shows as busy from an action until the server reports the new state. */
export const RunStateRow = ({ item, subtitle, onPress, children }: Props): ReactElement => {
	const isBusy = useIsCommandPending(item.id);
	return (
		<Row
			title={item.name}
			subtitle={subtitle}
			isDisabled={isBusy}
			onPress={onPress}
			onLongPress={onPress}
			trailing={isBusy ? <Spinner /> : <StatusLabel {...describeRunState(item.state)} />}
		>
			{children}
		</Row>
	);
};
