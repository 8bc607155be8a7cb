import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from './app';

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('Email'), ' Claire@Firm.example ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a first sign-in shows the authenticator key', async () => {
  const step = { challenge: 'c', otpauthUri: 'otpauth://totp/Aplomb:claire?secret=ABCDEFGH' };
  const { calls } = openApp('/sign-in', { answers: { 'POST /auth/login': step } });
  await signIn();
  expect(await screen.findByText('ABCD EFGH')).toBeOnTheScreen();
  expect(calls.find(({ name }) => name === 'POST /auth/login').sent.email).toBe(
    'claire@firm.example',
  );
});

test('an unreachable server asks for another try and keeps what was typed', async () => {
  openApp('/sign-in');
  await signIn();
  expect(await screen.findByText(/cannot be reached.*try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');
});
