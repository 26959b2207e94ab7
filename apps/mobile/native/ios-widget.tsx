import { HStack, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
	containerBackground,
	font,
	foregroundStyle,
	lineLimit,
	widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { Snapshot } from "@reelhand/companion/snapshot";
import { createWidgetTimeline, type WidgetContent } from "@reelhand/companion/widget";
import { PALETTES } from "@reelhand/ui/tokens";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

type Props = WidgetContent & { palettes: typeof PALETTES };

// The "widget" directive serializes this function, so it can use only its arguments and SwiftUI views.
const UpcomingWidget = (props: Props, environment: WidgetEnvironment): ReactElement => {
	"widget";
	// WidgetKit's placeholder has no props.
	if (!props.lines) {
		return <Spacer />;
	}
	const colors = environment.colorScheme === "dark" ? props.palettes.dark : props.palettes.light;
	const titleModifiers = [
		font({ size: 13, weight: "medium" }),
		foregroundStyle(colors.text),
		lineLimit(1),
	];
	const detailModifiers = [font({ size: 12 }), foregroundStyle(colors.neutral), lineLimit(1)];
	return (
		<VStack
			alignment="leading"
			spacing={4}
			modifiers={[containerBackground(colors.background, "widget"), widgetURL(props.url)]}
		>
			<HStack>
				<Text modifiers={[font({ size: 15, weight: "semibold" }), foregroundStyle(colors.text)]}>
					{props.heading}
				</Text>
				<Spacer />
				<Text modifiers={[font({ size: 11 }), foregroundStyle(colors.warning)]}>
					{props.staleText}
				</Text>
			</HStack>
			<VStack alignment="leading" spacing={4}>
				{props.lines.length === 0 ? (
					<Text modifiers={detailModifiers}>{props.emptyText}</Text>
				) : (
					props.lines.map((line) => (
						<Link key={line.id} destination={line.url}>
							<HStack spacing={6}>
								<Text modifiers={titleModifiers}>{line.title}</Text>
								<Text modifiers={detailModifiers}>{line.detail}</Text>
								<Spacer />
								<Text modifiers={detailModifiers}>{line.dayLabel}</Text>
							</HStack>
						</Link>
					))
				)}
			</VStack>
			<Spacer minLength={0} />
		</VStack>
	);
};

const upcomingWidget = createWidget("UpcomingWidget", UpcomingWidget);

export const updateIosWidget = (snapshot: Snapshot): void =>
	upcomingWidget.updateTimeline(
		createWidgetTimeline(snapshot.upcoming, Date.now()).map(({ time, content }) => ({
			date: new Date(time),
			props: { ...content, palettes: PALETTES },
		})),
	);
