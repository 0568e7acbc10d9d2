import { router, useNavigationContainerRef } from 'expo-router';

export const SHEET_ROUTES = [
  'export/[id]',
  'web-url',
  'ocr-quality',
  'ocr-language',
  'default-export',
  'clear-history',
];

export const FULL_SCREEN_MODAL_ROUTES = ['upgrade', 'legal/[document]'];

/** Returns a function that closes the open modal routes. iOS presents whatever is pushed over one as a modal too. */
export function useModalDismissal(): () => void {
  const navigation = useNavigationContainerRef();
  return () => {
    const routes = navigation.getRootState()?.routes[0]?.state?.routes ?? [];
    const firstModalIndex = routes.findIndex(({ name }) =>
      [...SHEET_ROUTES, ...FULL_SCREEN_MODAL_ROUTES].includes(name),
    );
    if (firstModalIndex > 0) router.dismiss(routes.length - firstModalIndex);
  };
}
