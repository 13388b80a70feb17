import { screen } from '@testing-library/react-native';

import { enterPin, launchApp, systemReports, tap } from '@/testing/phone/launchApp';

test('going to the background locks, and leaves no patient in the tree', async () => {
  await launchApp();
  await enterPin();
  await tap(/Maya Lindqvist/);
  await screen.findByText('Born 14 Mar 1986');

  await systemReports('background', 'active');
  expect(screen.getByText(/Enter the PIN/)).toBeTruthy();
  expect(screen.queryByText(/Lindqvist/, { includeHiddenElements: true })).toBeNull();
});
