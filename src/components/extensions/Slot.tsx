import { createElement, useContext, type ReactNode } from 'react';

import {
  collectEntries,
  FeaturesContext,
  type SlotEntry,
  type SlotName,
  type SlotProps,
} from './feature';

/** Renders what every feature has registered for the slot `name`. */
export function Slot<Name extends SlotName>(props: { name: Name } & SlotProps[Name]): ReactNode {
  const name: Name = props.name;
  const entries = collectEntries<SlotEntry<Name>>(
    useContext(FeaturesContext),
    (feature) => feature.slots?.[name],
  );
  return entries.map(({ Component }, index) =>
    createElement<SlotProps[Name]>(Component, { ...props, key: index }),
  );
}
