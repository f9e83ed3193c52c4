import type { Language } from '@/types/records';

/** Sri Lanka's main wholesale markets. */
export const STARTER_MARKETS: readonly Record<Language, string>[] = [
  { en: 'Dambulla', si: 'දඹුල්ල', ta: 'தம்புள்ளை' },
  { en: 'Keppetipola', si: 'කැප්පෙටිපොළ', ta: 'கெப்பெட்டிபொல' },
  { en: 'Meegoda', si: 'මීගොඩ', ta: 'மீகொட' },
  { en: 'Welisara', si: 'වැලිසර', ta: 'வெலிசர' },
  { en: 'Narahenpita', si: 'නාරාහේන්පිට', ta: 'நாரஹேன்பிட்டி' },
  { en: 'Pettah', si: 'පිටකොටුව', ta: 'புறக்கோட்டை' },
  { en: 'Manning (Peliyagoda)', si: 'මැනිං (පෑලියගොඩ)', ta: 'மெனிங் (பேலியகொடை)' },
  { en: 'Nuwara Eliya', si: 'නුවරඑළිය', ta: 'நுவரெலியா' },
];

/** Returns a starter market's name in `language`, and any other `market` as it was typed. */
export function translateMarket(market: string, language: Language): string {
  const starterMarket = STARTER_MARKETS.find((names) =>
    Object.values(names).some((name) => name.toLowerCase() === market.toLowerCase()),
  );
  return starterMarket?.[language] ?? market;
}
