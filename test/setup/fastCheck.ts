import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 538, numRuns: 100 });
