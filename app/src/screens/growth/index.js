import { GrowthScreen } from './GrowthScreen.js';
import { MeasurementEditorScreen } from './MeasurementEditorScreen.js';

export { GrowthTile } from './GrowthTile.js';
export { MeasureField } from './MeasureField.js';
export { MeasurementRow } from './MeasurementRow.js';
export { useGrowthWords } from './useGrowthWords.js';

export const growthScreens = {
  inTabs: { Growth: GrowthScreen },
  full: { MeasurementEditor: MeasurementEditorScreen },
};
