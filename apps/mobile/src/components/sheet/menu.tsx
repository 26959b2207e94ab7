import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconAction } from "../../actions/action";
import { ActionRow } from "../action-row";
import { openSheet, type SheetHeader } from "./store";

/** Opens a list of `actions`, skipping falsy entries, under an optional `notice`. */
export const openMenu = (
	header: SheetHeader,
	actions: (IconAction | false | null | undefined)[],
	notice?: ReactNode,
): void =>
	openSheet(header, (close) => (
		<>
			{notice}
			<View>
				{actions.map(
					(action) =>
						action && (
							<ActionRow
								key={action.label}
								{...action}
								onPress={() => {
									close();
									return action.onPress();
								}}
							/>
						),
				)}
			</View>
		</>
	));
