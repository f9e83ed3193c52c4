import { useValidatedForm, type ValidatedForm } from '@/components/forms';
import type { SeasonPlan } from '@/db/schema';
import type { DateRange } from '@/domain/dates';
import { toInputText } from '@/domain/numbers';
import type { Season } from '@/domain/seasons';

/** The value of `season` that asks for `customName`. No stored name is blank. */
export const CUSTOM_SEASON = '';

type SharedFields = DateRange & { season: string; customName: string };
type PlanValues = SharedFields & { cropId: string | null; targetBags: string };
type PlanOutput = SharedFields & { cropId: string; targetBags: number };

/** The state of the plan form. A new plan spans `defaultSeason`. */
export function useSeasonPlanForm(
  plan: SeasonPlan | null,
  defaultSeason: Season,
): ValidatedForm<PlanValues, PlanOutput> {
  const { startDate, endDate } = plan ?? defaultSeason;
  return useValidatedForm<PlanValues, PlanOutput>(
    {
      season: plan?.season ?? defaultSeason.name,
      customName: '',
      cropId: plan?.cropId ?? null,
      startDate,
      endDate,
      targetBags: toInputText(plan?.targetBags),
    },
    (rules, values) => ({
      season: rules.anyValue(),
      customName: values.season === CUSTOM_SEASON ? rules.requiredText() : rules.anyValue(),
      cropId: rules.requiredChoice(),
      startDate: rules.requiredChoice(),
      endDate: rules.requiredChoice(),
      targetBags: rules.requiredNumber({ isPositive: true }),
    }),
  );
}
