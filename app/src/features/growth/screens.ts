import { screen } from '../../navigation/feature';
import type { SelectionParams } from '../../platform/selection-params';

export const growthScreens = {
  Growth: screen<SelectionParams & { product?: string }>({
    path: 'growth',
    title: 'Growth',
    tab: 'Growth',
  }),
  Listings: screen<{ setId: string }>({
    path: 'growth/citations/:setId',
    title: 'Citations',
    tab: 'Growth',
  }),
  Piece: screen<{ lineId: string }>({
    path: 'growth/content/:lineId',
    title: 'Content',
    tab: 'Growth',
  }),
  BuyCitations: screen({ path: 'growth/buy/citations', title: 'Buy citations', tab: 'Growth' }),
  BuyLinks: screen({ path: 'growth/buy/authority', title: 'Buy links', tab: 'Growth' }),
  BuyContent: screen({ path: 'growth/buy/content', title: 'Buy content', tab: 'Growth' }),
};
