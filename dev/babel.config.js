// Without this file, Expo gives the dev entry a cache key of its own.
module.exports = require("../babel.config");
