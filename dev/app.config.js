const { expo } = JSON.parse(
  JSON.stringify(require("../app.json")).replaceAll("./assets/", "../assets/"),
);

// Route types come from the root project, which holds app/.
module.exports = { ...expo, experiments: { ...expo.experiments, typedRoutes: false } };
