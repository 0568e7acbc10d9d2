import { renderHook } from '@testing-library/react-native';
import { showToast } from '@/design/toast';
import { useIncomingShares } from './useIncomingShares';

const mockServices = { incomingShares: { subscribe: jest.fn() } };

jest.mock('@/design/toast', () => ({ showToast: jest.fn() }));
jest.mock('@/features/editor/sessionRegistry', () => ({}));
jest.mock('@/features/extract/useExtractionLauncher', () => ({ useExtractionLauncher: () => ({}) }));
jest.mock('@/services/services', () => ({ useServices: () => mockServices }));

test('an unreadable share shows an error', () => {
  renderHook(() => useIncomingShares(jest.fn()));
  const [listener] = mockServices.incomingShares.subscribe.mock.lastCall;

  listener({ kind: 'unreadable' });

  expect(showToast).toHaveBeenCalledWith('error', 'Could not read this file');
});
