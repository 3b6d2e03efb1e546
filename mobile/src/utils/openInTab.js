/** Opens a screen of a tab's stack from anywhere, closing whatever covers the tabs. Back leads to the tab's first. */
export const openInTab = (navigation, tab, screen = tab, params) =>
    navigation.navigate(
        'Tabs',
        { screen: `${tab}Tab`, params: { screen, params, initial: screen === tab, pop: true } },
        { pop: true },
    );
