/** Expo inlines the variable when it builds the bundle. */
export function getApiBaseUrl() {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
  if (!apiBaseUrl) {
    throw new Error('EXPO_PUBLIC_API_BASE_URL was not set when this bundle was built.');
  }
  return apiBaseUrl.replace(/\/+$/, '');
}
