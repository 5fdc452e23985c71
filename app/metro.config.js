const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// obscenity's ES entry takes a default export that its CommonJS code lacks under Metro, and the app
// would crash as it starts.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'obscenity' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  )

module.exports = config
