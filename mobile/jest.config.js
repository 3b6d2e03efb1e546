module.exports = {
    preset: '@react-native/jest-preset',
    transform: { '\\.(js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
    transformIgnorePatterns: ['node_modules/(?!@?react-native|@react-navigation|uuid)'],
    setupFiles: ['<rootDir>/../test/app/nativeModules.js'],
    testTimeout: 60_000,
};
