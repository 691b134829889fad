/** Browser storage as the app leaves it once `person` has signed in with their emailed code. */
export async function signedInState(origin, person) {
  const account = JSON.stringify({ version: 1, user: await person.get('/me') });
  const localStorage = [
    { name: 'token', value: person.token },
    { name: 'account', value: account },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
