import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { fillFields, pressButtons } from '../support/actions';
import { createProduct } from '../support/api';
import { tapNotification } from '../support/device';
import { openProduct } from '../support/products';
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

describe.each([
  { effect: 'covers', target: 'cart', targetText: 'Your cart is empty' },
  { effect: 'removes', target: 'wishlist', targetText: 'Nothing saved yet' },
])('a notification that $effect the screen of a sheet', ({ target, targetText }) => {
  const QUESTION_FIELD = 'Ask about this product';

  async function tapNotificationWhileTyping(text: string) {
    const { device } = await openProduct(await createProduct());
    await pressButtons('Ask AI');
    await fillFields({ [QUESTION_FIELD]: text });
    tapNotification(device, target);
  }

  it('opens its target at once if nothing is typed', async () => {
    await tapNotificationWhileTyping('');

    expect(await screen.findByText(targetText)).toBeOnTheScreen();
  });

  it('leaves the typed text if the shopper keeps editing', async () => {
    await tapNotificationWhileTyping('Is it warm?');

    await pressButtons('Keep editing');

    expect(screen.getByLabelText(QUESTION_FIELD)).toHaveDisplayValue('Is it warm?');
  });

  it('opens its target after one question if the shopper discards the text', async () => {
    await tapNotificationWhileTyping('Is it warm?');

    await pressButtons('Discard');

    expect(await screen.findByText(targetText)).toBeOnTheScreen();
    expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
  });
});
