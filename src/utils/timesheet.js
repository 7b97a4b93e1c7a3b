import { formatMoney } from './money';
import { joinNames } from './text';

/** Returns "$58.50 to pay". Amounts in different currencies are listed, never added. */
export function describeUnpaidTotal(weeks) {
  const totalsByCurrency = new Map();
  for (const { currency, unpaidPay } of weeks.filter((week) => week.unpaidPay > 0)) {
    totalsByCurrency.set(currency, (totalsByCurrency.get(currency) ?? 0) + unpaidPay);
  }
  const totals = [...totalsByCurrency].map(([currency, total]) => formatMoney(total, currency));
  return totals.length > 0 ? `${joinNames(totals)} to pay` : 'Nothing to pay';
}
