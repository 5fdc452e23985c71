const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')
const { require: requireTypeScript } = require('tsx/cjs/api')

// Loaded outside Jest's sandbox, where the server has Node's own modules rather than a phone's.
const { createMemoryApi } = requireTypeScript('../../server/src/testing/memoryApi.ts', __filename)
const { setUpClassroom } = requireTypeScript('../../server/src/testing/classroom.ts', __filename)

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.serverSide = { createMemoryApi, setUpClassroom }
  }
}
