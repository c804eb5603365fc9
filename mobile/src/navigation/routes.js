import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import NewAccountScreen from '../screens/account/NewAccountScreen';
import ResetCodeScreen from '../screens/account/ResetCodeScreen';
import ResetRequestScreen from '../screens/account/ResetRequestScreen';
import SignInScreen from '../screens/account/SignInScreen';
import CustomerFormScreen from '../screens/customers/CustomerFormScreen';
import CustomerScreen from '../screens/customers/CustomerScreen';
import ComparisonScreen from '../screens/home/ComparisonScreen';
import FigureScreen from '../screens/home/FigureScreen';
import AdjustmentFormScreen from '../screens/inventory/AdjustmentFormScreen';
import OrderFormScreen from '../screens/inventory/OrderFormScreen';
import ProductFormScreen from '../screens/inventory/ProductFormScreen';
import ProductScreen from '../screens/inventory/ProductScreen';
import PurchaseOrderScreen from '../screens/inventory/PurchaseOrderScreen';
import CommissionFormScreen from '../screens/money/CommissionFormScreen';
import ExpenseFormScreen from '../screens/money/ExpenseFormScreen';
import SaleFormScreen from '../screens/money/SaleFormScreen';
import TripFormScreen from '../screens/money/TripFormScreen';
import BackupScreen from '../screens/more/BackupScreen';
import CategoriesScreen from '../screens/more/CategoriesScreen';
import CurrencyScreen from '../screens/more/CurrencyScreen';
import ExportScreen from '../screens/more/ExportScreen';
import PreferencesScreen from '../screens/more/PreferencesScreen';
import PremiumScreen from '../screens/more/PremiumScreen';
import RateFormScreen from '../screens/more/RateFormScreen';
import RatesScreen from '../screens/more/RatesScreen';
import UnreadableScreen from '../screens/more/UnreadableScreen';
import DistributorScreen from '../screens/trades/DistributorScreen';
import SettlementFormScreen from '../screens/trades/SettlementFormScreen';
import TradeFormScreen from '../screens/trades/TradeFormScreen';
import TradeScreen from '../screens/trades/TradeScreen';
import MainTabs from './MainTabs';

// The first route of each set is where it starts.
export const ACCOUNT_ROUTES = {
  SignIn: () => SignInScreen,
  NewAccount: () => NewAccountScreen,
  ResetRequest: () => ResetRequestScreen,
  ResetCode: () => ResetCodeScreen,
};

export const UNREADABLE_ROUTES = {
  Unreadable: () => UnreadableScreen,
  DeleteAccount: () => DeleteAccountScreen,
};

export const BOOKS_ROUTES = {
  Tabs: () => MainTabs,
  Figure: () => FigureScreen,
  Comparison: () => ComparisonScreen,
  Product: () => ProductScreen,
  ProductForm: () => ProductFormScreen,
  Order: () => PurchaseOrderScreen,
  OrderForm: () => OrderFormScreen,
  AdjustmentForm: () => AdjustmentFormScreen,
  Trade: () => TradeScreen,
  TradeForm: () => TradeFormScreen,
  SettlementForm: () => SettlementFormScreen,
  Distributor: () => DistributorScreen,
  SaleForm: () => SaleFormScreen,
  CommissionForm: () => CommissionFormScreen,
  ExpenseForm: () => ExpenseFormScreen,
  TripForm: () => TripFormScreen,
  Customer: () => CustomerScreen,
  CustomerForm: () => CustomerFormScreen,
  Premium: () => PremiumScreen,
  Settings: () => PreferencesScreen,
  Currency: () => CurrencyScreen,
  Rates: () => RatesScreen,
  RateForm: () => RateFormScreen,
  Categories: () => CategoriesScreen,
  Export: () => ExportScreen,
  Backup: () => BackupScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
