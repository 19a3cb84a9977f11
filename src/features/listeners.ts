import type { AppStartListening } from '../store';
import { addCartListeners } from './cart/addCartListeners';
import { addCatalogListeners } from './catalog/addCatalogListeners';
import { addOrderListeners } from './orders/addOrderListeners';
import { addSavedQueryListeners } from './records/addSavedQueryListeners';
import { addReceiptListeners } from './shipments/addReceiptListeners';
import { addSiteListeners } from './sites/addSiteListeners';
import { addLiveEventListeners } from './sync/addLiveEventListeners';

export function addListeners(startListening: AppStartListening): void {
  addSiteListeners(startListening);
  addSavedQueryListeners(startListening);
  addCatalogListeners(startListening);
  addCartListeners(startListening);
  addOrderListeners(startListening);
  addReceiptListeners(startListening);
  addLiveEventListeners(startListening);
}
