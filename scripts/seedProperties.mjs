import fc from 'fast-check';

// Every property test draws the same inputs on every run; set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 82) });
