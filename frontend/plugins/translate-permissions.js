const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');

const LOCALES = join(__dirname, '../node_modules/@flatmate/core/locales');

/** iOS words its permission prompts before any of the app's code runs, so their translations go into the project. */
module.exports = (config) => {
  const reasons = Object.entries(config.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  const locales = readdirSync(LOCALES).map((file) => {
    const messages = require(join(LOCALES, file));
    const ios = reasons.map(([key, text]) => [key, messages[text] || text]);
    return [basename(file, '.json'), { ios: Object.fromEntries(ios) }];
  });
  return { ...config, locales: Object.fromEntries(locales) };
};
