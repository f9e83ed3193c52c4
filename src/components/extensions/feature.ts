import type { ParseKeys } from 'i18next';
import { createContext, type ComponentType } from 'react';

import type { AppNavigation, ScreenProps } from '@/hooks/useAppNavigation';
import type { Tone } from '@/theme/colors';
import type { RouteName, TabName } from '@/types/routes';

import type { IconName } from '../common';

/** The parts of one feature's screens that other features fill, with the props they pass. */
export interface SlotProps {
  /** Mounted once while an account is signed in. It renders nothing. */
  background: object;
  todayActions: object;
  todaySummary: object;
  todayBanners: object;
  todaySections: object;
  growTiles: object;
  moneyTiles: object;
  recordTiles: object;
  settingsRows: object;
  cropSections: { cropId: string };
  tunnelSections: { tunnelId: string };
  batchSections: { batchId: string };
}

export type SlotName = keyof SlotProps;

/** Entries are shown by ascending `order`. */
export interface Ordered {
  order: number;
}

export interface SlotEntry<Name extends SlotName> extends Ordered {
  Component: ComponentType<SlotProps[Name]>;
}

export interface Tab extends Ordered {
  name: TabName;
  labelKey: ParseKeys;
  icon: IconName;
  Component: ComponentType;
  audience: 'everyone' | 'owner' | 'worker';
}

/** An entry of the sheet behind the tab bar's plus button. */
export interface QuickLog extends Ordered {
  labelKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  isOwnerOnly?: boolean;
  open: (navigation: AppNavigation) => void;
}

export type Screens = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** What a feature adds to the app. Its `index.ts` exports one, and `app/features.ts` lists it. */
export interface Feature {
  /** Screens that do not exist in worker mode. */
  ownerScreens?: Screens;
  /** Screens that exist in both modes. */
  sharedScreens?: Screens;
  tabs?: Tab[];
  quickLogs?: QuickLog[];
  slots?: { [Name in SlotName]?: SlotEntry<Name>[] };
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function collectEntries<Entry extends Ordered>(
  features: readonly Feature[],
  getEntries: (feature: Feature) => Entry[] | undefined,
): Entry[] {
  return features.flatMap((feature) => getEntries(feature) ?? []).sort((a, b) => a.order - b.order);
}
