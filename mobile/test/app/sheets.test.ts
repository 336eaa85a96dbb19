import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('defers closing a sheet until its opening animation has started', async () => {
  jest.spyOn(BottomSheetModal.prototype, 'present').mockImplementationOnce(() => undefined);
  const dismissSpy = jest.spyOn(BottomSheetModal.prototype, 'dismiss');
  await renderApp({ path: 'search' });
  await pressButtons('Search by photo', 'Close');
  expect(dismissSpy).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('sheet'), 'animate');

  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});
