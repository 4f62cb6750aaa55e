const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Every release bundle is made through this file; development goes through dev/phone.
if (!/^https:\/\/[^/]/.test(apiUrl)) {
  console.error(
    "Set EXPO_PUBLIC_API_URL to the server's https address, such as https://app.campus.example."
  );
  process.exit(1);
}

// The address is written into the code, so a bundle for another server must not reuse the cache.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: apiUrl };
