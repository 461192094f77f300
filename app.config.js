// The exported site finds its files from its own address, so that it works from any folder.
// Only that build: Expo would also put the base path into the names of the phones' assets.
module.exports = ({ config }) =>
  process.env.npm_lifecycle_event === "build:web"
    ? { ...config, experiments: { ...config.experiments, baseUrl: "." } }
    : config;
