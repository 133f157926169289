const fc = require('fast-check');

// A fixed seed makes each property test generate the same inputs on every run.
fc.configureGlobal({ seed: 15625, numRuns: 100 });
