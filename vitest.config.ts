import { defineConfig } from 'vitest/config'

// Screen tests (*.test.tsx) run under Jest, because Vitest cannot parse React Native.
export default defineConfig({
  test: {
    include: ['{core,server,app}/src/**/*.test.ts'],
    setupFiles: ['scripts/seedProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
