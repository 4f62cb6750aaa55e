const assert = require('node:assert');
const { readdirSync, readFileSync } = require('node:fs');

function ownSourcesIn(folder) {
  const maps = readdirSync(folder, { recursive: true }).filter(name => name.endsWith('.map'));
  assert.equal(maps.length, 2, `${folder} should hold two source maps`);
  return maps
    .flatMap(name => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
    .filter(source => !source.includes('node_modules'));
}

const strays = [
  ...ownSourcesIn('dist').filter(source => /(^|\/)(dev|test|server)\//.test(source)),
  ...ownSourcesIn('server/dist').filter(source => /\/(dev|test)\//.test(source)),
];
assert.deepEqual(strays, []);
console.log('None found.');
