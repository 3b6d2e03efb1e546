if (process.env.NODE_ENV === 'production' && !process.env.STAKEBOAT_SERVER_URL?.startsWith('https://')) {
    throw new Error('A release needs STAKEBOAT_SERVER_URL, an https address. See docs/phone.md.');
}

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        '@babel/plugin-transform-export-namespace-from',
        ['transform-inline-environment-variables', { include: ['STAKEBOAT_SERVER_URL', 'STAKEBOAT_MAPBOX_TOKEN'] }],
    ],
};
