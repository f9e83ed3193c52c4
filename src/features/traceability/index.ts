import type { Feature } from '@/components/extensions';

import { LotTraceScreen } from './LotTraceScreen';
import { TraceScreen } from './TraceScreen';

export const traceabilityFeature: Feature = {
  ownerScreens: { Trace: TraceScreen, LotTrace: LotTraceScreen },
};
