import { config } from 'zod';

// Hermes compiles generated code slowly, and the web build's security policy forbids it.
config({ jitless: true });
