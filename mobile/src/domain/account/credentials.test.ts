import { getValidationMessage } from '../validation';
import { signInSchema, signUpSchema } from './credentials';

const credentials = { username: 'traveller', password: 'test-password' };

it('refuses a sign-in password above 128 characters', () => {
  const password = 'a'.repeat(129);

  expect(getValidationMessage(signInSchema, { ...credentials, password })).toBe(
    'Use up to 128 characters.',
  );
});

it('refuses a sign-in username above 30 characters', () => {
  const username = 'a'.repeat(31);

  expect(getValidationMessage(signInSchema, { ...credentials, username })).toBe(
    'Use up to 30 characters.',
  );
});

it('trims the space that a keyboard adds after a username', () => {
  expect(signUpSchema.parse({ ...credentials, username: 'traveller ' })).toEqual(credentials);
});
