import { screen } from '../../navigation/feature';

export const ordersScreens = {
  Checkout: screen<{ orderId: string }>({ path: 'checkout/:orderId', title: 'Checkout' }),
  Orders: screen({ path: 'orders', title: 'Orders' }),
  Order: screen<{ orderId: string }>({ path: 'orders/:orderId', title: 'Order' }),
};
