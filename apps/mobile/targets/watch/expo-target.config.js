/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
	type: "watch",
	name: "ReelhandWatch",
	displayName: "Reelhand",
	bundleIdentifier: ".watch",
	deploymentTarget: "10.0",
	icon: "../../assets/icon.png",
	frameworks: ["WatchConnectivity"],
};
