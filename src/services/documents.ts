export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface DocumentService {
  /** Opens the system's print dialog for an A4 document. */
  printHtml(html: string): Promise<void>;
  /** Renders an A4 PDF and opens the share sheet. */
  sharePdf(html: string, fileName: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
