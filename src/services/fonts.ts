export type FontName =
  `${'Inter' | 'NotoSansSinhala' | 'NotoSansTamil'}_${'400Regular' | '600SemiBold' | '700Bold'}`;

export interface FontService {
  /** Registers every `FontName` as a font family. */
  loadFonts(): Promise<void>;
  /** Returns the TrueType file, for embedding in a report. */
  readFontFile(name: FontName): Promise<Uint8Array>;
}
