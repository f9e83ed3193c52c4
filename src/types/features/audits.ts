export type AuditSection =
  | 'site'
  | 'seed'
  | 'media'
  | 'water'
  | 'fertilizer'
  | 'scouting'
  | 'spraying'
  | 'store'
  | 'harvest'
  | 'workers'
  | 'waste'
  | 'records';

export type AuditsRoutes = {
  Audits: undefined;
  Audit: { auditId: string };
  AuditForm: { auditId?: string } | undefined;
  AuditSection: { auditId: string; section: AuditSection };
  /** The note and the photos of one answer. */
  AuditNoteForm: { auditId: string; itemId: string };
  /** The task that corrects a No. */
  AuditTaskForm: { auditId: string; itemId: string };
};

export type AuditsErrorCode =
  | 'audits.errors.locked'
  | 'audits.errors.unanswered'
  | 'audits.errors.noteMissing'
  | 'audits.errors.taskNeedsNo';
