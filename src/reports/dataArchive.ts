import { Zip, ZipDeflate } from 'fflate';

import {
  countAllRecords,
  listExportedFieldNames,
  listRecordPage,
  type ExportedRecord,
  type FieldValue,
} from '@/db/queries/dataExport';
import { RECORD_TYPES } from '@/db/recordTables';

import { concatBytes } from './bytes';
import type { ExportContext, ExportedDocument } from './context';
import { encodeCsvHeader, encodeCsvRows, type CsvCell } from './csv';

const PAGE_SIZE = 500;

/** The fastest level, because Hermes has no workers and compresses on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

function toCsvCell(value: FieldValue = null): CsvCell {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Zips one CSV per record type. Only one page and the compressed bytes are held in memory. */
export async function buildDataArchive({
  database,
  today,
  reportProgress,
}: ExportContext): Promise<ExportedDocument> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const totalCount = await database.read(countAllRecords);
  let exportedCount = 0;

  for (const type of RECORD_TYPES) {
    const fieldNames = listExportedFieldNames(type);
    const file = new ZipDeflate(`${type}.csv`, { level: COMPRESSION_LEVEL });
    zip.add(file);
    file.push(encodeCsvHeader(fieldNames));
    let page: ExportedRecord[] = [];
    do {
      const afterId = page.at(-1)?.id ?? '';
      page = await database.read((db) => listRecordPage(db, type, afterId, PAGE_SIZE));
      const rows = page.map((record) => fieldNames.map((name) => toCsvCell(record[name])));
      const isLastPage = page.length < PAGE_SIZE;
      file.push(encodeCsvRows(rows), isLastPage);
      exportedCount += page.length;
      if (page.length > 0) await reportProgress(exportedCount / totalCount);
    } while (page.length === PAGE_SIZE);
  }
  zip.end();

  return {
    type: 'file',
    fileName: `ankura-data-${today}.zip`,
    mimeType: 'application/zip',
    bytes: concatBytes(chunks),
  };
}
