import type { IconComponent } from "@reelhand/ui/icons";

/** Something the user can do. Buttons, rows and menus all take this shape. */
export type Action = {
	label: string;
	icon?: IconComponent;
	/** The control shows a spinner until a returned promise settles. */
	onPress: () => unknown;
	isDestructive?: boolean;
	isDisabled?: boolean;
	/** Ids of the services that the action changes. It is then locked on the free tier and disabled offline. */
	writesTo?: string[];
};

export type IconAction = Action & { icon: IconComponent };
