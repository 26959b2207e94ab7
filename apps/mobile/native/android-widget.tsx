// The library calls these components as plain functions, where the React Compiler's hooks would throw.
"use no memo";

import { buildSnapshot } from "@reelhand/companion/build-snapshot";
import type { Snapshot } from "@reelhand/companion/snapshot";
import { createWidgetContent, type WidgetContent } from "@reelhand/companion/widget";
import type { Runtime } from "@reelhand/state/runtime";
import { PALETTES } from "@reelhand/ui/tokens";
import type { ReactElement } from "react";
import {
	FlexWidget,
	registerWidgetTaskHandler,
	requestWidgetUpdate,
	TextWidget,
	type WidgetRepresentation,
} from "react-native-android-widget";

const UpcomingWidget = ({
	content,
	scheme,
}: {
	content: WidgetContent;
	scheme: keyof typeof PALETTES;
}): ReactElement => {
	const colors = PALETTES[scheme];
	const detailStyle = { fontSize: 12, color: colors.neutral, marginLeft: 8 };
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: content.url }}
			accessibilityLabel={`${content.heading} ${content.emptyText}`}
			style={{
				width: "match_parent",
				height: "match_parent",
				padding: 14,
				borderRadius: 16,
				backgroundColor: colors.background,
			}}
		>
			<FlexWidget
				style={{
					width: "match_parent",
					flexDirection: "row",
					alignItems: "center",
					justifyContent: "space-between",
				}}
			>
				<TextWidget
					text={content.heading}
					style={{ fontSize: 16, fontWeight: "600", color: colors.text }}
				/>
				<TextWidget text={content.staleText} style={{ fontSize: 11, color: colors.warning }} />
			</FlexWidget>
			{content.lines.length === 0 ? (
				<TextWidget
					text={content.emptyText}
					style={{ fontSize: 13, marginTop: 8, color: colors.neutral }}
				/>
			) : (
				content.lines.map((line) => (
					<FlexWidget
						key={line.id}
						clickAction="OPEN_URI"
						clickActionData={{ uri: line.url }}
						accessibilityLabel={`${line.title}, ${line.detail}, ${line.dayLabel}`}
						style={{ flex: 1, width: "match_parent", flexDirection: "row", alignItems: "center" }}
					>
						<FlexWidget style={{ flex: 1 }}>
							<TextWidget
								text={line.title}
								maxLines={1}
								truncate="END"
								style={{ fontSize: 14, fontWeight: "500", color: colors.text }}
							/>
						</FlexWidget>
						<TextWidget text={line.detail} style={detailStyle} />
						<TextWidget text={line.dayLabel} style={detailStyle} />
					</FlexWidget>
				))
			)}
		</FlexWidget>
	);
};

const renderSnapshot = (snapshot: Snapshot): WidgetRepresentation => {
	const content = createWidgetContent(snapshot.upcoming, Date.now());
	return {
		light: <UpcomingWidget content={content} scheme="light" />,
		dark: <UpcomingWidget content={content} scheme="dark" />,
	};
};

export const updateAndroidWidget = (snapshot: Snapshot): void =>
	void requestWidgetUpdate({
		widgetName: "UpcomingWidget",
		renderWidget: () => renderSnapshot(snapshot),
	});

/** Draws the widget from saved data when the launcher adds, resizes or periodically updates it. */
export const registerAndroidWidget = (runtime: Runtime): void =>
	registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
		if (widgetAction !== "WIDGET_DELETED") {
			renderWidget(renderSnapshot(buildSnapshot(runtime, Date.now())));
		}
	});
