import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../support/renderApp';

it("leaves a tab's role and position to the platform's screen reader", async () => {
  await renderApp();
  const [role, name] =
    Platform.OS === 'ios' ? ['button', 'Problems, tab, 2 of 4'] : ['tab', 'Problems'];
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});
