import { packageSchema } from './domain/routes/packages';
import './i18n';
import { problemsIn, typedAmount, typedCount } from './validation';

function problemsOf(name: string, price: string, channels = '1') {
  return problemsIn(packageSchema, {
    name,
    monthly_price: typedAmount(price),
    channel_count: typedCount(channels),
  });
}

test('a form that is right has no problems, in any script of digits', () => {
  expect(problemsOf('Basic', '१,२००', ' १२० ')).toEqual({});
  expect([typedAmount('१,२००'), typedCount(' १२० ')]).toEqual(['1200.00', 120]);
});

test('each wrong field gets one problem', () => {
  expect(problemsOf(' ', '-5', '1.5')).toEqual({
    name: 'This is required.',
    monthly_price: 'The amount cannot be negative.',
    channel_count: 'Type a whole number from 0 to 100000.',
  });
});

test.each(['1.200', '3 00', '1e3', 'abc'])('"%s" is never taken for an amount', price => {
  expect(problemsOf('Basic', price)).toEqual({
    monthly_price: 'Type an amount such as 1200 or 1200.50.',
  });
});
