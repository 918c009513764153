// With one project root, the two entries share Metro's cache of compiled files.
module.exports = require("../metro.config");
