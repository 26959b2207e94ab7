module.exports = require("../../metro.shared.cjs").createMetroConfig(__dirname);
