module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        '@babel/plugin-transform-export-namespace-from',
        ['transform-inline-environment-variables', { include: ['STAKEBOAT_SERVER_URL', 'STAKEBOAT_MAPBOX_TOKEN'] }],
    ],
};
