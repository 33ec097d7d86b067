const files = require.context(".", true, /\.json$/);

/** Every `<language>/<area>.json` beside this file, found by the bundler. */
export const catalogues = files.keys().map((path) => ({ language: path.split("/")[1], words: files(path) }));
