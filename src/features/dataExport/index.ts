import type { Feature } from '@/components/extensions';

import { DataExportRow } from './DataExportRow';
import { DataExportScreen } from './DataExportScreen';

export const dataExportFeature: Feature = {
  ownerScreens: { DataExport: DataExportScreen },
  slots: { settingsRows: [{ order: 30, Component: DataExportRow }] },
};
