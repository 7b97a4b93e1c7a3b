import { describeUnpaidTotal } from './timesheet';

test('adds the unpaid amounts of each currency separately', () => {
  const weeks = [
    { currency: 'USD', unpaidPay: 58.5 },
    { currency: 'EUR', unpaidPay: 20 },
    { currency: 'USD', unpaidPay: 0.1 },
  ];
  expect(describeUnpaidTotal(weeks)).toBe('$58.60 and €20.00 to pay');
});

test('reports when everything is paid', () => {
  expect(describeUnpaidTotal([{ currency: 'USD', unpaidPay: 0 }])).toBe('Nothing to pay');
});
