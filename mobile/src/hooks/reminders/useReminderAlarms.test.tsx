import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { centre, scheduleNotificationAsync } from 'expo-notifications';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { Agenda } from '@/components/reminders/Agenda';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';
import { i18n } from '@/i18n/setup';
import { addPet, deletePet, updatePet, useOwnPetsStore } from '@/stores/private/pets';
import { useRemindersStore } from '@/stores/private/reminders';

import { saveAndAsk } from './reminderActions';
import { useReminderAlarms } from './useReminderAlarms';

let pet;
const appStateListeners = new Set();

function App({ editing }) {
  useReminderAlarms();
  return editing ? <ReminderEditor pet={pet} /> : <Agenda petId={pet.id} />;
}

const after = (action) =>
  act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
const remind = (firstAt, repeat, title = 'Walk') =>
  after(() => saveAndAsk(pet.id, { type: 'walk', title, firstAt, repeat }));
const returnToApp = () => after(() => appStateListeners.forEach((listener) => listener('active')));
const press = (role, name) => after(() => fireEvent.press(screen.getByRole(role, { name })));

const scheduled = () => [...centre.scheduled.values()];
const triggers = () => scheduled().map(({ trigger }) => trigger);
const lastToast = () => Toast.show.mock.lastCall[0].props.message;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 6) });
  jest.spyOn(Toast, 'show');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  centre.reset();
  await i18n.changeLanguage('en');
  useOwnPetsStore.setState({ pets: [] });
  useRemindersStore.setState({ reminders: [], sawAlarmSettings: false });
  pet = addPet({ name: 'Bantay' });
  await renderAsync(<App />);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-10T07:30', 'none', { type: 'date', date: new Date(2027, 0, 10, 7, 30) }],
  ['2027-01-08T07:30', 'daily', { type: 'daily', hour: 7, minute: 30 }],
  ['2027-01-10T07:30', 'weekly', { type: 'weekly', weekday: 1, hour: 7, minute: 30 }],
  ['2027-01-28T07:30', 'monthly', { type: 'monthly', day: 28, hour: 7, minute: 30 }],
  ['2027-01-31T07:30', 'yearly', { type: 'yearly', month: 0, day: 31, hour: 7, minute: 30 }],
])(
  'from %s, repeat "%s" takes one trigger that leads to the pet',
  async (firstAt, repeat, trigger) => {
    await remind(firstAt, repeat);
    expect(triggers()).toEqual([{ ...trigger, channelId: 'reminders' }]);
    expect(scheduled()[0].content).toMatchObject({
      title: 'Walk',
      body: 'Time for Bantay’s walk.',
      data: { petId: pet.id },
    });
  },
);

test('the editor saves one reminder, even on a double tap', async () => {
  await screen.unmountAsync();
  renderRouter({ index: () => <App editing />, 'pets/[id]': () => <App /> });
  await press('radio', 'Medication');
  await press('button', 'Deworming');
  await press('radio', 'Daily');
  const save = screen.getByRole('button', { name: 'Save reminder' });
  await after(() => [save, save].forEach((target) => fireEvent.press(target)));
  expect(useRemindersStore.getState().reminders).toHaveLength(1);
  expect(scheduled()[0].content).toMatchObject({
    title: 'Deworming',
    body: 'Time for Bantay’s medication.',
  });
});

test('a later start waits as dates, and becomes a repeat when the app is opened weeks on', async () => {
  await remind('2027-02-01T07:00', 'daily');
  expect(triggers().map(({ date }) => date)).toEqual(
    Array.from({ length: 64 }, (_, day) => new Date(2027, 1, 1 + day, 7)),
  );
  expect(scheduled().at(-1).content.body).toContain('Open Kapitaso');

  jest.setSystemTime(new Date(2027, 2, 1, 7, 10));
  await returnToApp();
  expect(triggers()).toMatchObject([{ type: 'daily', hour: 7 }]);
  expect(lastToast()).toBe('Reminder for Bantay: Walk');
});

test('a start sets every alarm again, as a force stop clears them unseen', async () => {
  await remind('2027-01-08T07:00', 'daily');
  await screen.unmountAsync();
  scheduleNotificationAsync.mockClear();
  await renderAsync(<App />);
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(scheduled()).toHaveLength(1);
});

test('ticking early silences that one time, and unticking brings it back', async () => {
  await remind('2027-01-08T07:00', 'weekly');
  await press('checkbox', 'Walk');
  expect(triggers()[0]).toMatchObject({ type: 'date', date: new Date(2027, 0, 15, 7) });
  await press('checkbox', 'Walk');
  expect(triggers()).toMatchObject([{ type: 'weekly', weekday: 6 }]);
});

test('no reminder outlives its pet, and undoing a farewell restores them', async () => {
  for (const repeat of ['none', 'daily', 'weekly']) await remind('2027-01-08T07:00', repeat);
  await after(() => updatePet(pet.id, { farewell: { story: 'Mabait.' } }));
  expect(scheduled()).toEqual([]);
  await after(() => updatePet(pet.id, { farewell: null }));
  expect(scheduled()).toHaveLength(3);
  await after(() => deletePet(pet.id));
  expect(scheduled()).toEqual([]);
  expect(useRemindersStore.getState().reminders).toEqual([]);
});

test('a pet deleted while its alarm is being set keeps none', async () => {
  const schedule = scheduleNotificationAsync.getMockImplementation();
  scheduleNotificationAsync.mockImplementationOnce(async (request) => {
    deletePet(pet.id);
    await new Promise((resolve) => setTimeout(resolve));
    return schedule(request);
  });
  await remind('2027-01-08T07:00', 'daily');
  await after(() => {});
  expect(useOwnPetsStore.getState().pets).toEqual([]);
  expect(scheduled()).toEqual([]);
});

test('the wording follows the pet’s name and the language', async () => {
  await remind('2027-01-08T07:00', 'daily');
  await after(() => updatePet(pet.id, { name: 'Tagpi' }));
  expect(scheduled()).toMatchObject([{ content: { body: 'Time for Tagpi’s walk.' } }]);
  await after(() => i18n.changeLanguage('fil'));
  expect(scheduled()).toMatchObject([{ content: { body: 'Oras nang ipasyal si Tagpi.' } }]);
});

test('denied notifications: saved with a warning, and set once they are allowed', async () => {
  centre.agrees = false;
  await remind('2027-01-08T07:00', 'daily');
  expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeVisible();
  expect(screen.getByText('Reminders are saved, but they won’t alert you.')).toBeVisible();
  expect(scheduled()).toEqual([]);

  centre.permission = { granted: true };
  await returnToApp();
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(scheduled()).toHaveLength(1);
});

test('a refusal by the phone is shown, and the next run mends it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await remind('2027-01-08T07:00', 'daily');
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await after(() => updatePet(pet.id, { name: 'Tagpi' }));
  expect(lastToast()).toContain('couldn’t set some reminders');
  await returnToApp();
  expect(scheduled()[0].content.body).toContain('Tagpi');
  warn.mockRestore();
});

test('only Android explains exact alarms, and leads to their switch', async () => {
  await remind('2027-01-08T07:00', 'daily');
  if (Platform.OS === 'android') {
    expect(screen.getByText(/hold a reminder for up to an hour/)).toBeVisible();
    Linking.sendIntent.mockResolvedValue();
    await press('button', 'Open Settings');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  }
  expect(screen.queryByText('Get reminders on time')).toBeNull();
});
