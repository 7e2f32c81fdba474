// Adds to app.json what differs between operators. docs/phones.md lists the settings.
module.exports = ({ config }) => {
  const { APP_ID, EAS_PROJECT_ID, EXPO_PUBLIC_SERVER_URL, GOOGLE_SERVICES_JSON } = process.env;
  const id = APP_ID || 'app.localseo.dashboard';
  const host = EXPO_PUBLIC_SERVER_URL?.startsWith('https://')
    ? new URL(EXPO_PUBLIC_SERVER_URL).hostname
    : undefined;

  // A store build without these would install, and then reach no server or get no pushes.
  if (process.env.EAS_BUILD && process.env.EAS_BUILD_PROFILE === 'production') {
    const needed = { APP_ID, EAS_PROJECT_ID, 'an https EXPO_PUBLIC_SERVER_URL': host };
    const missing = Object.keys(needed).filter((name) => !needed[name]);
    if (missing.length > 0) throw new Error(`A production build needs ${missing.join(', ')}.`);
  }

  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: id, associatedDomains: host && [`applinks:${host}`] },
    android: {
      ...config.android,
      package: id,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      // Only invitations: a browser's sign-in and payment must come back to that browser.
      intentFilters: host && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
        },
      ],
    },
    extra: EAS_PROJECT_ID ? { eas: { projectId: EAS_PROJECT_ID } } : undefined,
  };
};
