import { Linking, Platform } from 'react-native';
import type { DirectionsDestination, LinksService } from '../services';
import { NativePendingLink } from './specs/NativePendingLink';

function buildDirectionsUrl(destination: DirectionsDestination): string {
  const query =
    'address' in destination
      ? encodeURIComponent(destination.address)
      : `${destination.lat},${destination.lon}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${query}`
    : `geo:0,0?q=${query}`;
}

export const links: LinksService = {
  getInitialUrl: () => NativePendingLink?.takeUrl() ?? Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // After a background launch the URL is also pending; a restart would replay it.
      NativePendingLink?.takeUrl();
      listener(url);
    });
    return () => subscription.remove();
  },

  openUrl: url => Linking.openURL(url),
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),
  openSystemSettings: () => Linking.openSettings(),
};
