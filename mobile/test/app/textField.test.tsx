import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { TextField } from '../../src/components/ui/TextField';
import { initializeI18n } from '../../src/i18n/i18n';
import { writeDeviceSetting } from '../../src/storage/deviceSettings';

async function renderField({ platform = 'android', locale = 'ar', ...props } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  await writeDeviceSetting('locale', locale);
  await initializeI18n();
  render(<TextField label="Street" {...props} />);
}

function queryCover() {
  return screen.queryByTestId('input-cover', { includeHiddenElements: true });
}

describe('the cover that lets a form scroll from a field', () => {
  it('focuses an Arabic field on Android when it is tapped', async () => {
    const ref = createRef();
    await renderField({ ref });

    fireEvent.press(queryCover());

    expect(ref.current.focus).toHaveBeenCalled();
  });

  it('is removed while the field has focus', async () => {
    await renderField();

    fireEvent(screen.getByLabelText('Street'), 'focus');

    expect(queryCover()).toBeNull();
  });

  it.each([{ platform: 'ios' }, { locale: 'en' }, { isLeftToRight: true }])(
    'is absent with %j',
    async (options) => {
      await renderField(options);

      expect(queryCover()).toBeNull();
    },
  );
});

describe("a field's error", () => {
  it("is announced with the field's label", async () => {
    await renderField({ errorMessage: 'Required' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Street: Required');
  });

  it('is read when a screen reader focuses the field', async () => {
    await renderField({ errorMessage: 'Required' });

    expect(screen.getByHintText('Required')).toHaveAccessibleName('Street');
  });
});
