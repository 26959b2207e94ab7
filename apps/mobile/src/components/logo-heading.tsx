import type { ReactElement } from "react";
import { Text } from "../primitives/text";
import { Logo } from "./logo";

type Props = { title: string; subtitle: string };

export const LogoHeading = ({ title, subtitle }: Props): ReactElement => (
	<>
		<Logo />
		<Text role="heading" variant="display" isCentered>
			{title}
		</Text>
		<Text color="neutral" isCentered>
			{subtitle}
		</Text>
	</>
);
