import type { Feature } from '@/components/extensions';

import { HealthIssueFormScreen } from './HealthIssueFormScreen';
import { HealthIssueScreen } from './HealthIssueScreen';
import { HealthIssuesScreen } from './HealthIssuesScreen';
import { HealthIssuesTile } from './HealthIssuesTile';

export { getIssueTitle, ISSUE_ICONS } from './issueAppearance';

export const healthIssuesFeature: Feature = {
  ownerScreens: { HealthIssues: HealthIssuesScreen, HealthIssue: HealthIssueScreen },
  sharedScreens: { HealthIssueForm: HealthIssueFormScreen },
  slots: { growTiles: [{ order: 60, Component: HealthIssuesTile }] },
};
