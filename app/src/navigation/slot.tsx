import type { ComponentType } from 'react';

import { lazyPart } from '../ui/lazy-part';
import type { SlotProps } from './feature';

export const lazyFeatures = lazyPart(() => import('./all-parts'));

/** Renders what the features put in a slot, once they have loaded. */
export function Slot<Name extends keyof SlotProps>({
  name,
  props,
}: {
  name: Name;
  props?: SlotProps[Name];
}) {
  return lazyFeatures.usePart().part?.features.map(({ slots }, index) => {
    const Filling = slots?.[name] as ComponentType | undefined;
    return Filling && <Filling key={index} {...props} />;
  });
}
