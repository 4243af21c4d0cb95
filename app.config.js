const createBaseConfig = require('./app.base');

function readVariable(name) {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set. See .env.example.`);
  return value;
}

module.exports = createBaseConfig({
  applicationId: readVariable('APPLICATION_ID'),
  androidMapsApiKey: readVariable('ANDROID_MAPS_API_KEY'),
  passkeyDomain: process.env.PASSKEY_DOMAIN,
  extra: {
    firebaseOptions: {
      apiKey: readVariable('FIREBASE_API_KEY'),
      appId: readVariable('FIREBASE_APP_ID'),
      projectId: readVariable('FIREBASE_PROJECT_ID'),
    },
    functionsUrl: readVariable('FUNCTIONS_URL'),
    signIn: {
      hasAppleSignIn: process.env.APPLE_SIGN_IN === 'true',
      googleClientIds: {
        ios: process.env.GOOGLE_IOS_CLIENT_ID,
        android: process.env.GOOGLE_ANDROID_CLIENT_ID,
      },
    },
  },
});
