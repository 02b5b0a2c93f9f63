const URL_BUILDERS = {
  apple: point => `https://maps.apple.com/?daddr=${point}&dirflg=d`,
  google: point =>
    `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=driving`,
  waze: point => `waze://?ll=${point}&navigate=yes`,
};

export const listMapsApps = operatingSystem =>
  Object.keys(URL_BUILDERS).filter(
    mapsApp => mapsApp !== 'apple' || operatingSystem !== 'android',
  );

export const buildNavigationUrl = (mapsApp, { lat, lon }) =>
  URL_BUILDERS[mapsApp](`${lat},${lon}`);
