import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StockShortageError, type StockShortage } from '@/db/commands/applications';
import { StockShortageSheet } from '@/features/inventory';
import { useDisclosure, type Disclosure } from '@/hooks/useDisclosure';

export interface ShortageState {
  shortage: StockShortage | undefined;
  sheet: Disclosure;
  /** The `onError` of a submission. */
  handleError: (error: unknown) => boolean;
}

export function useShortageState(): ShortageState {
  const sheet = useDisclosure();
  const [shortage, setShortage] = useState<StockShortage>();
  return {
    shortage,
    sheet,
    handleError(error) {
      if (!(error instanceof StockShortageError)) return false;
      setShortage(error.shortage);
      sheet.onOpen();
      return true;
    },
  };
}

interface ShortageSheetProps {
  state: ShortageState;
  /** Receives the id of the product that is short. */
  onSaveWaterOnly: (productId: string) => void;
}

export function ShortageSheet({ state, onSaveWaterOnly }: ShortageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shortage, sheet } = state;
  if (!shortage) return null;
  return (
    <StockShortageSheet
      {...sheet}
      shortage={shortage}
      alternative={{
        icon: 'water',
        label: t('water.saveWaterOnly'),
        onPress: () => onSaveWaterOnly(shortage.product.id),
      }}
    />
  );
}
