import { config } from 'zod'

// zod would otherwise try `new Function`, which the web build's content security policy forbids.
// This must run before any schema is built.
config({ jitless: true })
