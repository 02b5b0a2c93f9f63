const fs = require('node:fs');
const path = require('node:path');

// The wallet library compiles on Android only against Google's private TapAndPay SDK.
const hasTapAndPaySdk = fs.existsSync(path.join(__dirname, 'android/libs'));

module.exports = {
  dependencies: hasTapAndPaySdk
    ? {}
    : { '@expensify/react-native-wallet': { platforms: { android: null } } },
};
