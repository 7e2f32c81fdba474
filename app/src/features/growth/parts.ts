import type { Parts } from '../../navigation/feature';
import { BuyCitationsScreen } from './buy-citations-screen';
import { BuyContentScreen } from './buy-content-screen';
import { BuyLinksScreen } from './buy-links-screen';
import { GrowthScreen } from './growth-screen';
import { ListingsScreen } from './listings-screen';
import { PieceScreen } from './piece-screen';
import type { growthScreens } from './screens';

export const growthParts: Parts<typeof growthScreens> = {
  screens: {
    Growth: GrowthScreen,
    Listings: ListingsScreen,
    Piece: PieceScreen,
    BuyCitations: BuyCitationsScreen,
    BuyLinks: BuyLinksScreen,
    BuyContent: BuyContentScreen,
  },
};
