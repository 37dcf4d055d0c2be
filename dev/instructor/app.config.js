module.exports = require("../createDevAppConfig.cjs")("instructor");
