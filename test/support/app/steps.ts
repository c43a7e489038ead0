// Short journeys that many tests share.
import { PASSWORD } from '../company';
import { see } from './look';
import { fill, tap } from './touch';

/** From the administrator's tabs. */
export async function openCustomer(name: string) {
  await tap('More', 'Customers', name);
  await see('Amount due');
}

/** From Welcome. */
export async function signInAsAgent(username: string, password = PASSWORD) {
  await tap('Agent sign-in');
  await fill({ Username: username, Password: password });
  await tap('Sign in');
}

/** From Welcome. */
export async function signInAsAdmin(email: string, password = PASSWORD) {
  await tap('Admin sign-in');
  await fill({ Email: email, Password: password });
  await tap('Sign in');
}

/** The agent's two taps for the whole due, back to the list. */
export async function collect(amount: string, name: string) {
  await tap(`Collect ${amount} from ${name}`, `Save ${amount} cash`);
  await see(`Saved ${amount}`);
}
