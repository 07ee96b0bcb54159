const { version } = require('./package.json');

const API_URL = process.env.API_URL;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const META_APP_ID = process.env.META_APP_ID;
const APP_ID = process.env.APP_ID || 'app.sunshower';

/** Adds the build settings to app.json. Expo sets NODE_ENV to "production" whenever it bundles a release. */
module.exports = ({ config }) => {
  if (process.env.NODE_ENV === 'production' && !API_URL?.startsWith('https://')) {
    throw new Error('API_URL must be set to the https:// address of the Sunshower API');
  }
  return {
    ...config,
    version,
    ios: { ...config.ios, bundleIdentifier: APP_ID },
    android: { ...config.android, package: APP_ID },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }]],
    extra: { apiUrl: API_URL ?? '', metaAppId: META_APP_ID ?? '', hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  };
};
