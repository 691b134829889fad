import { defineModel, required } from './define.js';

export const Login = defineModel('Login', 'logins', {
  userId: required(String),
  expiresAt: required(Date),
});
