import { BookPickerScreen } from './BookPickerScreen.js';
import { BookPreviewScreen } from './BookPreviewScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { PhotobookScreen } from './PhotobookScreen.js';

export const photobookScreens = {
  inTabs: { Photobook: PhotobookScreen },
  full: { BookPicker: BookPickerScreen, BookPreview: BookPreviewScreen, Order: OrderScreen },
};
