import { type ReactElement, useState } from "react";
import Svg, { Polygon, Polyline } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

const SAMPLE_COUNT = 30;
const HEIGHT = 32;
const STROKE_WIDTH = 2;

type Props = {
	value: number;
	/** A new time adds `value` to the graph. */
	sampledAt: number | null;
	/** The value at the top edge. It defaults to a little above the largest sample. */
	maxValue?: number;
};

/** A small graph of the values that it has received since it mounted. */
export const Sparkline = ({ value, sampledAt, maxValue }: Props): ReactElement => {
	const { theme } = useUnistyles();
	const [history, setHistory] = useState({ sampledAt, values: [value, value] });
	if (history.sampledAt !== sampledAt) {
		setHistory({ sampledAt, values: [...history.values, value].slice(-SAMPLE_COUNT) });
	}
	const { values } = history;
	const scale = (HEIGHT - 2 * STROKE_WIDTH) / (maxValue ?? Math.max(1, ...values) * 1.25);
	const points = values
		.map(
			(sample, index) =>
				`${(index / (values.length - 1)) * 100},${HEIGHT - STROKE_WIDTH - sample * scale}`,
		)
		.join(" ");
	return (
		<Svg
			aria-hidden
			width="100%"
			height={HEIGHT}
			viewBox={`0 0 100 ${HEIGHT}`}
			preserveAspectRatio="none"
		>
			<Polygon points={`0,${HEIGHT} ${points} 100,${HEIGHT}`} fill={theme.colors.surface} />
			<Polyline
				points={points}
				fill="none"
				stroke={theme.colors.text}
				strokeWidth={STROKE_WIDTH}
				strokeLinejoin="round"
				vectorEffect="non-scaling-stroke"
			/>
		</Svg>
	);
};
