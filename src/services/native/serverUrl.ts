import Constants from 'expo-constants';

/** A development build finds the dev server on the computer that serves its bundle. */
export function getServerUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl.replace(/\/$/, '');
  if (!hostUri) throw new Error('API_URL was not set when this release was built');
  return `http://${hostUri.replace(/:\d+$/, '')}:${extra?.devServerPort}`;
}
