const fs = require('node:fs');
const path = require('node:path');

/** Playwright's launch options for the Chromium in $CHROMIUM or on the PATH; with neither, for Playwright's own. */
function chromiumOptions() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  return { executablePath: process.env.CHROMIUM ?? candidates.find((file) => fs.existsSync(file)) };
}

module.exports = { chromiumOptions };
