// Usage: node .ci/check-bundles.js EXPORT_DIRECTORY
const assert = require('node:assert');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 5_000_000;

const exportDirectory = process.argv[2];
const readJson = (file) => JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const sizeBytes = statSync(path.join(exportDirectory, bundle)).size;
  console.log(`${platform}: ${sources.length} modules, ${sizeBytes} bytes of bytecode`);

  assert(bundle.endsWith('.hbc'), `${bundle} is not Hermes bytecode`);
  assert(sizeBytes < MAX_BYTECODE_BYTES, `${bundle} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  // This also proves the form of the paths that the next assertion relies on.
  assert(sources.includes('/app/App.tsx'), `The sources of ${bundle} lack /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `${bundle} contains modules from dev/`,
  );
}
