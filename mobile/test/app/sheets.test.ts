import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('defers closing a sheet until its opening animation has started', async () => {
  jest.spyOn(BottomSheetModal.prototype, 'present').mockImplementationOnce(() => undefined);
  const dismissSpy = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
  await renderApp({ path: 'search' });
  await pressButtons('Search by photo', 'Close');
  expect(dismissSpy).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'animate');

  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});

describe('a screen reader', () => {
  async function openSheet() {
    await renderApp({ path: 'search' });
    const searchField = await screen.findByRole('searchbox');
    await pressButtons('Search by photo');
    return searchField;
  }

  it('cannot reach the screen behind a sheet', async () => {
    expect(isHiddenFromAccessibility(await openSheet())).toBe(true);
  });

  it('returns to the screen with its escape gesture', async () => {
    const searchField = await openSheet();

    fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');

    expect(isHiddenFromAccessibility(searchField)).toBe(false);
  });
});
