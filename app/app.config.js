// A phone gives an app the https links of those hosts alone that its build names.
const hosts = process.env.APP_LINK_HOSTS?.match(/[^\s,]+/g) ?? []

module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    ...(hosts.length > 0 && { associatedDomains: hosts.map((host) => `applinks:${host}`) }),
  },
  android: {
    ...config.android,
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/student', '/teacher'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
})
