const SCRIPT_PATTERN = '\\.[jt]sx?$';
const SEED_SETUP_FILE = require.resolve('./dev/jest/seed-property-tests.js');

function createNodeProject(displayName, directory) {
  return {
    displayName,
    roots: [`<rootDir>/${directory}`],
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

function createNativeProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const configFile = require.resolve('./packages/mobile/babel.config.js');
  return {
    ...preset,
    roots: ['<rootDir>/packages/mobile'],
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: require.resolve('./dev/jest/native-environment.js'),
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: ['babel-jest', { ...babelOptions, configFile }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|@expo|', '|@expo|@shopify|'),
    ),
    setupFiles: [
      ...preset.setupFiles,
      SEED_SETUP_FILE,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      require.resolve('./dev/jest/mock-native-layout.js'),
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('core', 'packages/core'),
    createNodeProject('synth', 'packages/synth'),
    createNodeProject('scripts', 'scripts'),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
