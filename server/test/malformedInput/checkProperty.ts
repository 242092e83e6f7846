import fc from 'fast-check';

// The fixed seed keeps `npm test` reproducible. Set both variables to explore further.
const seed = Number(process.env.PROPERTY_SEED ?? 1);
const numRuns = Number(process.env.PROPERTY_RUNS ?? 20);

export function checkProperty(arbitrary, assertProperty) {
  // Shrinking would replay inputs against a database that the failing request has changed.
  return fc.assert(fc.asyncProperty(arbitrary, assertProperty), {
    seed,
    numRuns,
    endOnFailure: true,
  });
}
