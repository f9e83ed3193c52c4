import type { FarmDatabase } from '@/db/database';
import type { Translate } from '@/i18n';
import type { Formatters } from '@/i18n/formatters';
import type { SharedFile } from '@/services/documents';
import type { CalendarDate, Language } from '@/types/records';

import type { Report } from './layout';

/** Translates and formats in one language, which may differ from the app's. */
export interface Locale {
  t: Translate;
  formatters: Formatters;
}

export interface ExportContext extends Locale {
  language: Language;
  farmName: string;
  today: CalendarDate;
  database: Pick<FarmDatabase, 'read'>;
  /** Takes a ratio from 0 to 1. Awaiting it yields to the event loop, so the screen can update. */
  reportProgress: (ratio: number) => Promise<void>;
}

export type ExportedDocument =
  | { type: 'print'; report: Report }
  | { type: 'pdf'; report: Report; fileName: string }
  | ({ type: 'file' } & SharedFile);

export type DocumentBuilder = (context: ExportContext) => Promise<ExportedDocument>;
