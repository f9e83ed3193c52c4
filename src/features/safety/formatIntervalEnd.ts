import type { Formatters } from '@/i18n/formatters';
import type { Instant } from '@/types/records';

/** "tomorrow, 4:30 PM", for use inside a sentence. */
export function formatIntervalEnd({ formatInstant }: Formatters, endsAt: Instant): string {
  const text = formatInstant(endsAt);
  return text.charAt(0).toLowerCase() + text.slice(1);
}
