import { screen } from '../../navigation/feature';
import type { SelectionParams } from '../../platform/selection-params';

const buying = { tab: 'Growth', needs: 'locations' } as const;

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
  BuyCitations: screen({ path: 'growth/buy/citations', title: 'Buy citations', ...buying }),
  BuyLinks: screen({ path: 'growth/buy/authority', title: 'Buy links', ...buying }),
  BuyContent: screen({ path: 'growth/buy/content', title: 'Buy content', ...buying }),
};
