import { defineModel, required } from './define.js';

// The id is a keyed hash of the email address.
export const SignInCode = defineModel('SignInCode', 'signInCodes', {
  codeHash: required(String),
  attempts: required(Number),
  expiresAt: required(Date),
});
