const path = require('node:path');

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Directories without app code. Metro would otherwise crawl and watch all of `server/.venv`. */
const NON_APP_DIRECTORIES = ['server', 'screenshots', 'test-results', 'node_modules/.cache'].map(
  (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}(?:[\\\\/]|$)`),
);

module.exports = { NON_APP_DIRECTORIES };
