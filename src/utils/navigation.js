/** Closes every screen that covers the tabs, then shows the tab's root or `screenName` above it. */
export function openTab(navigation, tabName, screenName = tabName, params = undefined) {
  const tabParams = { screen: screenName, params, pop: true, initial: screenName === tabName };
  navigation.navigate('Tabs', { screen: `${tabName}Tab`, params: tabParams }, { pop: true });
}

/** Does nothing when another screen is on top, as after a double tap or Back during a save. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
