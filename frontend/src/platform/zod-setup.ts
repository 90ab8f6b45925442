// Hermes compiles generated code slowly, and the web build's security policy forbids it.
// zod reads its settings from here, which spares the launch from importing it.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
