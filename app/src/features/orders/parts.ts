import type { Parts } from '../../navigation/feature';
import { CheckoutScreen } from './checkout-screen';
import { OrderScreen } from './order-screen';
import { OrdersScreen } from './orders-screen';
import type { ordersScreens } from './screens';

export const ordersParts: Parts<typeof ordersScreens> = {
  screens: { Checkout: CheckoutScreen, Orders: OrdersScreen, Order: OrderScreen },
};
