import { getTitleKey, type TitleSummary } from "@reelhand/models/title";
import { usePosterUri } from "@reelhand/state/posters";
import { FileIcon, MovieIcon, SeriesIcon } from "@reelhand/ui/icons";
import { getPlaceholderColor, POSTER_ASPECT_RATIO, POSTER_COLORS } from "@reelhand/ui/tokens";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { FILL_STYLE } from "../theme/layout";

type Props = {
	/** Undefined draws a skeleton, and null a generic file. */
	title: TitleSummary | null | undefined;
	/** Too small for the placeholder to carry the title's name. */
	isThumbnail?: boolean;
};

const THUMBNAIL_WIDTH = 44;

const PosterArtwork = ({
	title,
	isThumbnail,
}: {
	title: TitleSummary;
	isThumbnail: boolean;
}): ReactElement => {
	const uri = usePosterUri(title);
	const [failedUri, setFailedUri] = useState<string | null | undefined>(null);
	const KindGlyph = title.kind === "movie" ? MovieIcon : SeriesIcon;
	if (uri !== null && uri !== failedUri) {
		return (
			<Image
				source={uri}
				recyclingKey={getTitleKey(title)}
				accessibilityLabel=""
				onError={() => setFailedUri(uri)}
				style={FILL_STYLE}
			/>
		);
	}
	return (
		<View style={styles.placeholder(getPlaceholderColor(title.externalId))}>
			<View style={styles.placeholderRing} />
			<KindGlyph size={20} color={POSTER_COLORS.text} />
			{!isThumbnail && (
				<Text variant="smallLabel" isCentered numberOfLines={4} style={styles.name}>
					{title.name}
				</Text>
			)}
		</View>
	);
};

export const Poster = ({ title, isThumbnail = false }: Props): ReactElement => (
	<View aria-hidden style={styles.frame(isThumbnail)}>
		{title && <PosterArtwork title={title} isThumbnail={isThumbnail} />}
		{title === null && (
			<View style={styles.placeholder(undefined)}>
				<Icon icon={FileIcon} size={20} color="neutral" />
			</View>
		)}
	</View>
);

/** A label in the corner of the poster that it follows. */
export const PosterBadge = ({ label }: { label: string }): ReactElement => (
	<Text variant="micro" numberOfLines={1} style={styles.badge}>
		{label}
	</Text>
);

const styles = StyleSheet.create((theme) => ({
	frame: (isThumbnail: boolean) => ({
		width: isThumbnail ? THUMBNAIL_WIDTH : "100%",
		aspectRatio: POSTER_ASPECT_RATIO,
		borderRadius: isThumbnail ? theme.radius * 0.75 : theme.radius,
		overflow: "hidden",
		backgroundColor: theme.colors.surface,
	}),
	placeholder: (backgroundColor: string | undefined) => ({
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.getSpacing(1),
		padding: theme.getSpacing(1),
		backgroundColor,
	}),
	placeholderRing: {
		position: "absolute",
		right: "-45%",
		bottom: "-28%",
		width: "120%",
		aspectRatio: 1,
		borderRadius: 999,
		backgroundColor: POSTER_COLORS.ornament,
	},
	badge: {
		position: "absolute",
		top: 6,
		left: 6,
		paddingHorizontal: 6,
		paddingVertical: 3,
		overflow: "hidden",
		borderRadius: theme.radius * 0.75,
		color: POSTER_COLORS.text,
		backgroundColor: POSTER_COLORS.scrim,
	},
	name: { maxWidth: "100%", color: POSTER_COLORS.text },
}));
