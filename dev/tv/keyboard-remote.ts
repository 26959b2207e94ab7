const DIRECTIONS: Record<string, { axis: "x" | "y"; sign: number }> = {
	ArrowLeft: { axis: "x", sign: -1 },
	ArrowRight: { axis: "x", sign: 1 },
	ArrowUp: { axis: "y", sign: -1 },
	ArrowDown: { axis: "y", sign: 1 },
};

const CROSS_AXIS_WEIGHT = 3;

const listFocusableElements = (root: ParentNode): HTMLElement[] =>
	[...root.querySelectorAll<HTMLElement>("input, [tabindex='0']")].filter((element) =>
		element.checkVisibility(),
	);

/** Returns the distance from the end of `first` to the start of `second`. It is negative if they overlap. */
const measureGap = (first: DOMRect, second: DOMRect, axis: "x" | "y"): number =>
	axis === "x" ? second.left - first.right : second.top - first.bottom;

const findNextElement = (
	current: Element,
	{ axis, sign }: (typeof DIRECTIONS)[string],
): HTMLElement | undefined => {
	const from = current.getBoundingClientRect();
	const crossAxis = axis === "x" ? "y" : "x";
	// Up and down stay within the rail or the content, as they do between a TV's focus guides.
	const root = (axis === "y" && current.closest("nav, main")) || document;
	const candidates = listFocusableElements(root).map((element) => {
		const to = element.getBoundingClientRect();
		const gap = sign > 0 ? measureGap(from, to, axis) : measureGap(to, from, axis);
		const crossGap = Math.max(
			0,
			measureGap(from, to, crossAxis) + 1,
			measureGap(to, from, crossAxis) + 1,
		);
		return { element, gap, distance: gap + CROSS_AXIS_WEIGHT * crossGap };
	});
	return candidates
		.filter(({ gap }) => gap > -1)
		.sort((first, second) => first.distance - second.distance)[0]?.element;
};

/** Stands in for a TV's focus engine and remote: arrows move focus, Enter selects and Escape goes back. */
export const installKeyboardRemote = (): void => {
	document.head.append(
		Object.assign(document.createElement("style"), { textContent: ":focus { outline: none }" }),
	);
	addEventListener(
		"keydown",
		(event) => {
			const direction = DIRECTIONS[event.key];
			if (event.key === "Escape") {
				history.back();
			}
			if (!direction) {
				return;
			}
			event.preventDefault();
			const elements = listFocusableElements(document);
			const current = elements.find((element) => element === document.activeElement);
			const next = current ? findNextElement(current, direction) : elements[0];
			next?.focus({ preventScroll: true });
			next?.scrollIntoView({ block: "center", inline: "nearest" });
		},
		{ capture: true },
	);
};
