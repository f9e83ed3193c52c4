import type { Feature } from '@/components/extensions';

import { AuditFormScreen } from './AuditFormScreen';
import { AuditNoteFormScreen } from './AuditNoteFormScreen';
import { AuditScreen } from './AuditScreen';
import { AuditSectionScreen } from './AuditSectionScreen';
import { AuditsScreen } from './AuditsScreen';
import { AuditsTile } from './AuditsTile';
import { AuditTaskFormScreen } from './AuditTaskFormScreen';

export const auditsFeature: Feature = {
  ownerScreens: {
    Audits: AuditsScreen,
    Audit: AuditScreen,
    AuditForm: AuditFormScreen,
    AuditSection: AuditSectionScreen,
    AuditNoteForm: AuditNoteFormScreen,
    AuditTaskForm: AuditTaskFormScreen,
  },
  slots: { recordTiles: [{ order: 10, Component: AuditsTile }] },
};
