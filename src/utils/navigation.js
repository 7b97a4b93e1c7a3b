/** Closes every screen that covers the tabs, then shows the tab's root or `screenName` above it. */
export function openTab(navigation, tabName, screenName = tabName, params = undefined) {
  const tabParams = { screen: screenName, params, pop: true, initial: screenName === tabName };
  navigation.navigate('Tabs', { screen: `${tabName}Tab`, params: tabParams }, { pop: true });
}
