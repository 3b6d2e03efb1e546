export default {
    'sign-in': { go: (phone) => phone.see('Sign in') },
    inbox: { as: 'owen', go: (phone) => phone.tap(/^Inbox/) },
    settings: { as: 'jamie', go: (phone) => phone.tap('Settings') },
};
