import { PhotoViewerScreen } from './PhotoViewerScreen.js';

export const photoScreens = { full: { PhotoViewer: PhotoViewerScreen } };
