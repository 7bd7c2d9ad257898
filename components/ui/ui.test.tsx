import { nameField } from '@sro/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { z } from 'zod';
import { useZodForm } from '@/lib/form';
import { showToast, toasts } from '@/lib/toast';
import { Button, DateField, FormField, Sheet, TimeField } from '.';
import { RootLayer } from './top-layer';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function NameSheet({ onClose = jest.fn(), onSave = jest.fn() }) {
  const form = useZodForm(z.object({ name: nameField }), { name: '' });
  const save = form.handleSubmit((values) => onSave(values));
  return (
    <Sheet
      title="Add name"
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormField control={form.control} name="name" label="Name" onSubmit={save} />
    </Sheet>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Name'), text));

test('a form says what is wrong, then hands over clean values', async () => {
  const onSave = jest.fn();
  render(<NameSheet onSave={onSave} />);
  await press('Save');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await type('  Mina ');
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  expect(onSave.mock.calls).toEqual([[{ name: 'Mina' }]]);
});

test('a double tap saves once', async () => {
  const onSave = jest.fn();
  render(<NameSheet onSave={onSave} />);
  await type('Mina');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a sheet asks before it drops typed text', async () => {
  const onClose = jest.fn();
  render(<NameSheet onClose={onClose} />);
  await type('Mina');
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a toast shows once, inside the open sheet', async () => {
  render(
    <>
      <NameSheet />
      <RootLayer />
    </>,
  );
  await act(async () => showToast({ text: 'Refused', tone: 'error' }));
  expect(screen.getAllByText('Refused')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText('Refused')).toBeOnTheScreen();
  await press('Dismiss');
  expect(toasts.get()).toEqual([]);
});

test("a double tap runs a toast's action once", async () => {
  const run = jest.fn();
  render(<RootLayer />);
  await act(async () => showToast({ text: 'Placed', action: { label: 'Undo', run } }));
  const undo = screen.getByRole('button', { name: 'Undo' });
  await act(async () => {
    fireEvent.press(undo);
    fireEvent.press(undo);
  });
  expect(run).toHaveBeenCalledTimes(1);
});

test("the phone's pickers give wall-clock text", async () => {
  const changed = jest.fn();
  const pick = (iso) =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, new Date(iso));
  render(
    <>
      <DateField label="Day" value="2027-01-08" onChange={changed} />
      <TimeField label="End" value="0020" onChangeText={changed} />
    </>,
  );
  await press('Day, Fri 8 Jan 2027');
  pick('2027-01-07T12:00:00Z');
  await press('Pick End');
  expect(screen.UNSAFE_getByType(DateTimePicker).props.value.toISOString()).toContain('T00:20');
  pick('2000-01-01T23:40:00Z');
  expect(changed.mock.calls).toEqual([['2027-01-07'], ['23:40']]);
});
