module.exports = require("../createDevAppConfig.cjs")("student");
