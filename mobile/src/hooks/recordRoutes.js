const FORM_ROUTES = {
  products: 'ProductForm',
  orders: 'OrderForm',
  trades: 'TradeForm',
  adjustments: 'AdjustmentForm',
  counts: 'CountForm',
  returns: 'ReturnForm',
  customers: 'CustomerForm',
  sales: 'SaleForm',
  commissions: 'CommissionForm',
  expenses: 'ExpenseForm',
  trips: 'TripForm',
  mileageRates: 'RateForm',
};

// The other types have nothing to show beyond their form.
const PAGE_ROUTES = {
  products: 'Product',
  orders: 'Order',
  trades: 'Trade',
  customers: 'Customer',
};

export function formRouteOf(type, record = {}) {
  if (record.settleUpId) return 'SettleUpForm';
  return record.kind === 'settlement' ? 'SettlementForm' : FORM_ROUTES[type];
}

export const pageRouteOf = (type) => PAGE_ROUTES[type] ?? FORM_ROUTES[type];
