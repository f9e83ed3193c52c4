import type { ReactNode } from 'react';

import type { MergeProblem } from '@/db/queries/mergeProblems';

import { DeletedLocationCard } from './DeletedLocationCard';
import { DuplicatePlantCodesCard, DuplicateTunnelCodeCard } from './DuplicateCodeCards';
import { NegativeLotCard } from './NegativeLotCard';
import { SharedBagsCard } from './SharedBagsCard';

export function MergeProblemCard({ problem }: { problem: MergeProblem }): ReactNode {
  switch (problem.type) {
    case 'deletedLocation':
      return <DeletedLocationCard {...problem} />;
    case 'sharedBags':
      return <SharedBagsCard {...problem} />;
    case 'duplicateTunnelCode':
      return <DuplicateTunnelCodeCard {...problem} />;
    case 'duplicatePlantCodes':
      return <DuplicatePlantCodesCard {...problem} />;
    case 'negativeLot':
      return <NegativeLotCard {...problem} />;
  }
}
