const { expo } = require('../app.json');

const { name, slug, scheme, platforms, userInterfaceStyle } = expo;

// Metro needs no native settings: a development build takes those from the root config.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  extra: {
    apiUrl: '',
    metaAppId: process.env.META_APP_ID ?? '',
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
  },
};
