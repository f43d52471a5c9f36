import { zodResolver } from '@hookform/resolvers/zod';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, Input, MomentInput, NumberField, Screen, Sheet, Text, TextField, WeekBar } from '../src/components';
import { ErrorBoundary } from '../src/components/ErrorBoundary';
import { KitProvider } from '../src/components/KitProvider';
import type { Mode } from '../src/constants/theme';
import { useDiscardGuard } from '../src/hooks/useDiscardGuard';
import { goBack, navigationRef } from '../src/navigation/navigate';

const inKit = (children: ReactNode, mode: Mode = 'wellness') => <KitProvider mode={mode}>{children}</KitProvider>;
const press = (name: string) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const type = (label: string, text: string) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => jest.useFakeTimers());

test('care mode enlarges text and targets', () => {
  const sizesIn = (mode: Mode) => {
    render(inKit(<Button label="Taken" onPress={() => {}} />, mode));
    return [
      StyleSheet.flatten(screen.getByText('Taken').props.style).fontSize,
      StyleSheet.flatten(screen.getByRole('button').props.style).minHeight,
    ];
  };
  expect(sizesIn('wellness')).toEqual([16, 48]);
  expect(sizesIn('care')).toEqual([21, 56]);
});

test('a button ignores taps while it works, and shows a failure', async () => {
  let fail = (_error: Error) => {};
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  render(inKit(<Button label="Save" onPress={save} />));

  await press('Save');
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => fail(new Error('errors.noAccess')));
  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('the week bar turns no further than its last day', async () => {
  const onSelect = jest.fn();
  render(inKit(<WeekBar today="2027-03-09" selected="2027-03-05" latest="2027-03-09" onSelect={onSelect} />));

  await press('Next week');
  expect(onSelect).toHaveBeenCalledWith('2027-03-09');
});

test('a failing card leaves its neighbours standing', () => {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('broken');
  };
  render(
    inKit(
      <>
        <ErrorBoundary size="card">
          <Broken />
        </ErrorBoundary>
        <Text>SOS</Text>
      </>,
    ),
  );

  expect(screen.getByText('Part of this screen could not be shown.')).toBeOnTheScreen();
  expect(screen.getByText('SOS')).toBeOnTheScreen();
  report.mockRestore();
});

test('a sheet shows its content and asks its owner to close it', async () => {
  const onClose = jest.fn();
  render(
    inKit(
      <Sheet visible title="Refill" onClose={onClose}>
        <Input label="Tablets" />
      </Sheet>,
    ),
  );

  expect(await screen.findByLabelText('Tablets')).toBeOnTheScreen();
  await press('Close');
  expect(onClose).toHaveBeenCalled();
});

test('the time picker keeps the time that it was opened on', async () => {
  const onChange = jest.fn();
  const Time = () => <MomentInput mode="time" label="Time" value={useState('02:30')[0]} onChange={onChange} />;
  render(inKit(<Time />));

  await press('Time');
  await screen.findByText('Done');
  await press('Done');
  expect(onChange).toHaveBeenCalledWith('02:30');
});

describe('a form', () => {
  const schema = z.object({ name: z.string().min(1), supply: z.number() });
  const saved = jest.fn();
  const Stack = createStackNavigator();
  const Home = () => <Screen title="Home" />;
  const Form = () => {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: 'Aspirin', supply: 10 } });
    useDiscardGuard(form);
    const submit = form.handleSubmit((values) => {
      saved(values);
      goBack();
    });
    return (
      <Screen title="Form" footer={<Button label="Save" onPress={submit} />}>
        <TextField control={form.control} name="name" label="Name" />
        <NumberField control={form.control} name="supply" label="Supply" />
      </Screen>
    );
  };
  const route = () => navigationRef.getCurrentRoute()?.name;

  beforeEach(async () => {
    saved.mockClear();
    render(
      inKit(
        <NavigationContainer ref={navigationRef} initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Form" component={Form} />
          </Stack.Navigator>
        </NavigationContainer>,
      ),
    );
    await screen.findByLabelText('Name');
  });

  test('saves a number as people type it, and leaves without a question', async () => {
    await type('Supply', '0,5');
    await press('Save');

    expect(saved).toHaveBeenCalledWith({ name: 'Aspirin', supply: 0.5 });
    await waitFor(() => expect(route()).toBe('Home'));
  });

  test('keeps an emptied number empty, and says what is wrong with an unclear one', async () => {
    await type('Supply', '');
    await press('Save');
    expect(screen.getByLabelText('Supply')).toHaveDisplayValue('');
    expect(screen.getByText('This is needed.')).toBeOnTheScreen();

    await type('Supply', '1,500');
    await press('Save');
    expect(screen.getByLabelText('Supply')).toHaveDisplayValue('1,500');
    expect(screen.getByText(/no thousands separator/)).toBeOnTheScreen();
    expect(saved).not.toHaveBeenCalled();
  });

  test('asks before typed text is lost', async () => {
    await type('Name', 'Warfarin');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Warfarin');

    await press('Back');
    await press('Discard');
    await waitFor(() => expect(route()).toBe('Home'));
  });
});
