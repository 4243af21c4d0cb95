const createBaseConfig = require('../../app.base');

module.exports = {
  ...createBaseConfig({
    applicationId: 'com.example.riffle.dev',
    androidMapsApiKey: process.env.ANDROID_MAPS_API_KEY ?? 'unset',
  }),
  name: 'Riffle Dev',
};
