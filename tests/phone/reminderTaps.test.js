import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { control, install, launch, tap, tapText, type } from './support/app';
import { phone } from './support/phone';
import { dueIn, ON, TAP_ON_REMINDER, tapReminder } from './support/reminders';

// A dialog stays in front even when the screen that holds it is hidden.
const anywhere = (text) => screen.queryByText(text, { includeHiddenElements: true });

beforeEach(() => install([dueIn(0)], ON));

describe('tapping the notification opens Review', () => {
  test('while the app runs', async () => {
    await launch();
    await tapReminder();
    expect(control('Reveal')).toBeOnTheScreen();
  });

  test('when it starts the app, and only that once', async () => {
    phone.lastResponse = TAP_ON_REMINDER;
    await launch();
    expect(control('Reveal')).toBeOnTheScreen();
    await launch();
    expect(screen.queryByText('Reveal')).toBeNull();
  });

  test('over an unsaved form, to which leaving Review returns', async () => {
    await launch();
    await tap('Add plant', 'Add manually');
    await type('Display name', 'Bugle');
    await tapReminder();
    await tap('Reveal', 'I know it', 'Back to Home');
    expect(screen.getByLabelText('Display name').props.value).toBe('Bugle');
    expect(screen.queryByText('Keep editing')).toBeNull();
  });

  test('and closes the erase dialog for good', async () => {
    await launch();
    await tap('Settings', 'Erase all data');
    expect(anywhere('Erase all data?')).not.toBeNull();
    await tapReminder();
    expect(control('Reveal')).toBeOnTheScreen();
    expect(anywhere('Erase all data?')).toBeNull();
    await tap('Back');
    expect(anywhere('Erase all data?')).toBeNull();
  });

  test('and closes the delete dialog', async () => {
    await launch();
    await tap('Deck');
    await tapText('Daisy');
    await tap('Delete');
    expect(anywhere('Delete this plant?')).not.toBeNull();
    await tapReminder();
    expect(anywhere('Delete this plant?')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test("and closes Android's time picker", async () => {
      let isOpen = false;
      const picker = NativeModules.RNCTimePicker;
      jest.spyOn(picker, 'open').mockImplementationOnce(async () => {
        isOpen = true;
        await new Promise((closed) => (picker.dismiss = closed));
        isOpen = false;
        return { action: 'dismissedAction' };
      });
      await launch();
      await tap('Settings', 'Quiet hours end');
      expect(isOpen).toBe(true);
      await tapReminder();
      expect(isOpen).toBe(false);
    });
  }
});
