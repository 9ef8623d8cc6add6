import { pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import * as moonPathModule from '@/finder/moon-path';

describe('not-found screen', () => {
  it('leads from an unknown link to Finder', async () => {
    const { getPathname } = await renderApp('/eclipse');

    await pressButton('Open Finder');

    expect(getPathname()).toBe('/');
  });
});

describe('render error screen', () => {
  it('restores the app on "Try again"', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const computeMoonPath = jest
      .spyOn(moonPathModule, 'computeMoonPath')
      .mockImplementation(() => {
        throw new Error('computeMoonPath failed.');
      });
    await renderApp('/');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    computeMoonPath.mockRestore();
    await pressButton('Try again');

    expect(screen.getByText('Current location')).toBeOnTheScreen();
  });
});
