import { router } from 'expo-router';

/** Goes back, or to the first tab when this screen is the only one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
