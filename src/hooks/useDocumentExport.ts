import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentBuilder, ExportContext, ExportedDocument } from '@/reports/context';
import { renderWithFonts } from '@/reports/fonts';
import type { Services } from '@/services';
import type { Language } from '@/types/records';

import { useToday } from './useClock';
import { isUnexpectedError } from './useErrorHandler';
import { useDatabase, useFarmName } from './useFarm';
import { useFormatters } from './useFormatters';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; ratio: number }
  | { status: 'failed'; retry: () => void };

export interface DocumentExport {
  state: ExportState;
  /** `language` defaults to the app's. A call during a running export is ignored. */
  startExport: (buildDocument: DocumentBuilder, language?: Language) => void;
}

/** The rest of the progress belongs to the system's PDF renderer, which reports none. */
const BUILD_PROGRESS_SHARE = 0.9;

async function outputDocument(
  { documents, fonts }: Services,
  document: ExportedDocument,
): Promise<void> {
  if (document.type === 'file') return documents.shareFile(document);
  const html = await renderWithFonts(document.report, fonts);
  return document.type === 'pdf'
    ? documents.sharePdf(html, document.fileName)
    : documents.printHtml(html);
}

function useContextFactory(): (language: Language) => Omit<ExportContext, 'reportProgress'> {
  const { i18n } = useTranslation();
  const farm = { database: useDatabase(), farmName: useFarmName(), today: useToday() };
  const formatters = { en: useFormatters('en'), si: useFormatters('si'), ta: useFormatters('ta') };
  return (language) => ({
    ...farm,
    language,
    t: i18n.getFixedT(language),
    formatters: formatters[language],
  });
}

/** Builds a document, then prints or shares it. Unmounting cancels a build at its next page. */
export function useDocumentExport(): DocumentExport {
  const services = useServices();
  const createContext = useContextFactory();
  const [appLanguage] = useLanguage();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(
    buildDocument: DocumentBuilder,
    language = appLanguage,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    async function reportProgress(ratio: number): Promise<void> {
      setState({ status: 'running', ratio: Math.min(ratio, 1) * BUILD_PROGRESS_SHARE });
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal.aborted) throw new Error('The export was cancelled');
    }

    try {
      await reportProgress(0);
      const document = await buildDocument({ ...createContext(language), reportProgress });
      await reportProgress(1);
      await outputDocument(services, document);
      setState({ status: 'idle' });
    } catch (error) {
      if (signal.aborted) return;
      if (isUnexpectedError(error)) services.crashReporter.reportError(error);
      setState({ status: 'failed', retry: () => void startExport(buildDocument, language) });
    } finally {
      controllerRef.current = null;
    }
  }

  return { state, startExport };
}
