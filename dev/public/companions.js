const PROTOCOL_VERSION = 1;
const REPLY_TIMEOUT_MS = 5000;
const OVERVIEW_KEY = "watch:overview";

const channel = new BroadcastChannel("reelhand-companions");
const watch = document.getElementById("watch");

const createElement = (tagName, properties, ...children) => {
	const element = Object.assign(document.createElement(tagName), properties);
	element.append(...children);
	return element;
};

const createLine = ({ title, detail = "" }, onclick) =>
	createElement(
		onclick ? "button" : "p",
		{ className: "line", onclick },
		title,
		" ",
		createElement("small", {}, detail),
	);

const readOverview = () => JSON.parse(localStorage.getItem(OVERVIEW_KEY));

const sendRequest = (request) =>
	new Promise((resolve) => {
		const id = Math.random();
		const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
		signal.onabort = () =>
			resolve({ message: readOverview()?.phoneAwayLabel ?? "Open Reelhand on your iPhone." });
		channel.addEventListener(
			"message",
			({ data }) => data.id === id && resolve(JSON.parse(data.json)),
			{ signal },
		);
		channel.postMessage({
			type: "watchRequest",
			id,
			json: JSON.stringify({ version: PROTOCOL_VERSION, ...request }),
		});
	});

const formatAge = (time) =>
	time
		? new Intl.RelativeTimeFormat().format(-Math.round((Date.now() - time) / 60_000), "minute")
		: "";

const showSubpage = (...children) =>
	watch.replaceChildren(createLine({ title: "‹ Back" }, refreshOverview), ...children);

const showMatch = (match) => {
	const addTitle = async (presetId) => {
		const { message } = await sendRequest({ type: "add", presetId, externalId: match.externalId });
		showSubpage(createLine({ title: message }));
	};
	showSubpage(
		createLine({ title: match.prompt }),
		...match.presets.map((preset) => createLine(preset, () => addTitle(preset.id))),
	);
};

const showSearch = (label) => {
	const input = createElement("input", { placeholder: label, ariaLabel: label });
	const form = createElement("form", {}, input);
	form.onsubmit = async (event) => {
		event.preventDefault();
		const { matches = [], message } = await sendRequest({ type: "search", term: input.value });
		showSubpage(
			form,
			message ? createLine({ title: message }) : "",
			...matches.map((match) => createLine(match, () => showMatch(match))),
		);
	};
	showSubpage(form);
};

const refreshOverview = async () => {
	const { overview = readOverview(), message } = await sendRequest({ type: "overview" });
	localStorage.setItem(OVERVIEW_KEY, JSON.stringify(overview));
	watch.replaceChildren(
		message ? createLine({ title: message, detail: formatAge(overview?.updatedAt) }) : "",
	);
	if (overview) {
		watch.append(
			createLine({ title: overview.searchLabel }, () => showSearch(overview.searchLabel)),
			...overview.sections.flatMap((section) => [
				createElement("h2", {}, section.title),
				...section.lines.map((line) => createLine(line)),
			]),
		);
	}
};

const showWidget = () => {
	const content = JSON.parse(localStorage.getItem("dev:widget")) ?? {
		heading: "No snapshot yet",
		lines: [],
		emptyText: "",
		staleText: "",
	};
	document
		.getElementById("widget")
		.replaceChildren(
			createElement(
				"strong",
				{},
				content.heading,
				" ",
				createElement("small", {}, content.staleText),
			),
			content.emptyText,
			...content.lines.map((line) =>
				createElement(
					"a",
					{ href: line.url.replace("reelhand:/", "") },
					line.title,
					createElement("small", {}, `${line.detail} · ${line.dayLabel}`),
				),
			),
		);
};

document.getElementById("refresh").onclick = () => {
	void Notification.requestPermission();
	channel.postMessage({ type: "backgroundRefresh" });
};
addEventListener("storage", showWidget);
showWidget();
void refreshOverview();
