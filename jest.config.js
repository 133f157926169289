const SEED_SETUP_FILE = require.resolve('./dev/jest/seed-property-tests.js');

function createNodeProject(packageName) {
  return {
    displayName: packageName,
    roots: [`<rootDir>/packages/${packageName}`],
    setupFiles: [SEED_SETUP_FILE],
    transform: {
      '\\.ts$': [
        'babel-jest',
        {
          presets: [
            ['@babel/preset-env', { targets: { node: 'current' } }],
            '@babel/preset-typescript',
          ],
        },
      ],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [createNodeProject('core'), createNodeProject('synth')],
};
