import { byId } from '@mlm/books/cache/indexes';
import { FIGURES } from '@mlm/books/money/profit';
import { isStatementRow } from '@mlm/books/money/statement';
import { canEdit } from '@mlm/books/records/recordTypes';
import * as parts from '@mlm/books/records/schemaParts';
import { distributorByKey } from '@mlm/books/trades/distributors';
import { loanOf } from '@mlm/books/trades/loans';
import { formRouteOf } from '../hooks/recordRoutes';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import NewAccountScreen from '../screens/account/NewAccountScreen';
import ResetCodeScreen from '../screens/account/ResetCodeScreen';
import ResetRequestScreen from '../screens/account/ResetRequestScreen';
import SignInScreen from '../screens/account/SignInScreen';
import CountScreen from '../screens/count/CountScreen';
import CustomerFormScreen from '../screens/customers/CustomerFormScreen';
import CustomerScreen from '../screens/customers/CustomerScreen';
import CustomersScreen from '../screens/customers/CustomersScreen';
import ComparisonScreen from '../screens/home/ComparisonScreen';
import FigureScreen from '../screens/home/FigureScreen';
import ProfitScreen from '../screens/home/ProfitScreen';
import AdjustmentFormScreen from '../screens/inventory/AdjustmentFormScreen';
import OrderFormScreen from '../screens/inventory/OrderFormScreen';
import ProductFormScreen from '../screens/inventory/ProductFormScreen';
import ProductScreen from '../screens/inventory/ProductScreen';
import PurchaseOrderScreen from '../screens/inventory/PurchaseOrderScreen';
import StockScreen from '../screens/inventory/StockScreen';
import CommissionFormScreen from '../screens/money/CommissionFormScreen';
import ExpenseFormScreen from '../screens/money/ExpenseFormScreen';
import MoneyScreen from '../screens/money/MoneyScreen';
import ReturnFormScreen from '../screens/money/ReturnFormScreen';
import SaleFormScreen from '../screens/money/SaleFormScreen';
import TripFormScreen from '../screens/money/TripFormScreen';
import CategoriesScreen from '../screens/more/CategoriesScreen';
import CurrencyScreen from '../screens/more/CurrencyScreen';
import ExportScreen from '../screens/more/ExportScreen';
import MoreScreen from '../screens/more/MoreScreen';
import PreferencesScreen from '../screens/more/PreferencesScreen';
import PremiumScreen from '../screens/more/PremiumScreen';
import RateFormScreen from '../screens/more/RateFormScreen';
import RatesScreen from '../screens/more/RatesScreen';
import BackupScreen from '../screens/restore/BackupScreen';
import UnreadableScreen from '../screens/restore/UnreadableScreen';
import StatementRowScreen from '../screens/statement/StatementRowScreen';
import StatementScreen from '../screens/statement/StatementScreen';
import DistributorScreen from '../screens/trades/DistributorScreen';
import SettlementFormScreen from '../screens/trades/SettlementFormScreen';
import SettleUpFormScreen from '../screens/trades/SettleUpFormScreen';
import TradeFormScreen from '../screens/trades/TradeFormScreen';
import TradeScreen from '../screens/trades/TradeScreen';

// A route is { screen, path, isThere }. `screen` gives the component, so that its code runs only
// when it is first opened. Params are plain text, since they make up its address in a browser, and
// `isThere(books, params)` says whether what they name exists. Each set starts at its first route.

const has = (books, type, id) => id === undefined || byId(books[type]).has(id);

const page = (path, type, screen) => ({
  path: `${path}/:id`,
  screen,
  isThere: (books, { id }) => has(books, type, id),
});

// Without an id it makes a new record, which may start with a product or a customer.
const form = (path, type, screen, canStart = () => true) => ({
  path: `form/${path}/:id?`,
  screen,
  isThere(books, params, name) {
    const record = byId(books[type]).get(params.id);
    if (params.id)
      return Boolean(record) && formRouteOf(type, record) === name && canEdit(type, record);
    return (
      has(books, 'products', params.productId) &&
      has(books, 'customers', params.customerId) &&
      canStart(books, params)
    );
  },
});

const isPeriod = ({ from, to }) =>
  parts.day.safeParse(from).success && parts.day.safeParse(to).success && from <= to;

const isDistributor = (books, { person }) => Boolean(distributorByKey(books, person));

export const ACCOUNT_ROUTES = {
  SignIn: { screen: () => SignInScreen },
  NewAccount: { screen: () => NewAccountScreen },
  ResetRequest: { screen: () => ResetRequestScreen },
  ResetCode: { screen: () => ResetCodeScreen },
};

export const UNREADABLE_ROUTES = {
  Unreadable: { screen: () => UnreadableScreen },
  DeleteAccount: { screen: () => DeleteAccountScreen },
};

// These open inside whichever tab she is in, and keep the tab bar.
const PAGES = {
  Product: page('product', 'products', () => ProductScreen),
  Order: page('order', 'orders', () => PurchaseOrderScreen),
  Trade: page('trade', 'trades', () => TradeScreen),
  Customer: page('customer', 'customers', () => CustomerScreen),
  Distributor: { path: 'distributor', screen: () => DistributorScreen, isThere: isDistributor },
};

export const TABS = {
  Home: {
    path: 'home',
    icon: 'chart-line',
    routes: {
      Profit: { path: '', screen: () => ProfitScreen },
      Figure: {
        path: 'total/:figure',
        screen: () => FigureScreen,
        isThere: (books, params) => Object.hasOwn(FIGURES, params.figure) && isPeriod(params),
      },
      Statement: {
        path: 'statement',
        screen: () => StatementScreen,
        isThere: (books, params) => isPeriod(params),
      },
      StatementRow: {
        path: 'statement/row',
        screen: () => StatementRowScreen,
        isThere: (books, params) => isStatementRow(params.row) && isPeriod(params),
      },
      Comparison: {
        path: 'comparison',
        screen: () => ComparisonScreen,
        isThere: (books, params) => isPeriod(params),
      },
      ...PAGES,
    },
  },
  Inventory: {
    path: 'inventory',
    icon: 'package-variant-closed',
    routes: { Stock: { path: '', screen: () => StockScreen }, ...PAGES },
  },
  Money: {
    path: 'money',
    icon: 'cash-multiple',
    routes: { Entries: { path: '', screen: () => MoneyScreen } },
  },
  Customers: {
    path: 'customers',
    icon: 'account-group',
    routes: { CustomerList: { path: '', screen: () => CustomersScreen }, Customer: PAGES.Customer },
  },
  More: {
    path: 'more',
    icon: 'dots-horizontal',
    routes: {
      Menu: { path: '', screen: () => MoreScreen },
      Settings: { path: 'settings', screen: () => PreferencesScreen },
      Rates: { path: 'rates', screen: () => RatesScreen },
      Export: { path: 'export', screen: () => ExportScreen },
    },
  },
};

// Forms, and what a form can lead to. These cover the tab bar.
export const COVER_ROUTES = {
  ProductForm: form('product', 'products', () => ProductFormScreen),
  OrderForm: form('order', 'orders', () => OrderFormScreen),
  AdjustmentForm: form('adjustment', 'adjustments', () => AdjustmentFormScreen),
  CountForm: form('count', 'counts', () => CountScreen),
  ReturnForm: form(
    'return',
    'returns',
    () => ReturnFormScreen,
    (books, { saleId }) => has(books, 'sales', saleId),
  ),
  TradeForm: form('trade', 'trades', () => TradeFormScreen),
  SettlementForm: form(
    'settlement',
    'trades',
    () => SettlementFormScreen,
    (books, { loanId }) => Boolean(loanOf(books, loanId)?.open),
  ),
  SettleUpForm: form('settle-up', 'trades', () => SettleUpFormScreen, isDistributor),
  SaleForm: form(
    'sale',
    'sales',
    () => SaleFormScreen,
    (books, { returnId }) => has(books, 'returns', returnId),
  ),
  CommissionForm: form('commission', 'commissions', () => CommissionFormScreen),
  ExpenseForm: form('expense', 'expenses', () => ExpenseFormScreen),
  TripForm: form('trip', 'trips', () => TripFormScreen),
  CustomerForm: form('customer', 'customers', () => CustomerFormScreen),
  RateForm: form('rate', 'mileageRates', () => RateFormScreen),
  Premium: { path: 'premium', screen: () => PremiumScreen },
  Currency: { path: 'currency', screen: () => CurrencyScreen },
  Categories: { path: 'categories', screen: () => CategoriesScreen },
  Backup: { path: 'backup', screen: () => BackupScreen },
  DeleteAccount: { path: 'delete-account', screen: () => DeleteAccountScreen },
};
