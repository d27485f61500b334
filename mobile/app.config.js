const { version } = require('./package.json');

module.exports = {
  name: 'ふるさと納税',
  slug: 'hometown-tax',
  version,
  scheme: 'hometowntax',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', lang: 'ja' },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL },
};
