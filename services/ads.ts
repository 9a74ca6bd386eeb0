import type { ComponentType } from 'react';

export interface AdSlotProps {
  placement: 'home' | 'search';
  /** The slot takes no space until this is called. */
  onLoad(): void;
  onFail(): void;
}

/** An ad provider. The entry point may hand one to `App`; without one, every slot collapses. */
export type AdSlot = ComponentType<AdSlotProps>;
