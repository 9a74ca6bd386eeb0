import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { type DeletionRequest, savedDeletionRequest } from '../services/deletionRequest';
import type { DeletionStatus } from '../shared/responses/accounts';
import { useProvided } from './useProvided';

/** A deletion that was asked for, and whose outcome the member has yet to read. */
export interface Deletion {
  request: DeletionRequest;
  /** Missing until the server has confirmed it. */
  status?: DeletionStatus;
}

const DeletionContext = createContext<{
  deletion: Deletion | null;
  setDeletion(deletion: Deletion | null): void;
} | null>(null);

export const useDeletion = () => useProvided(DeletionContext);

/** Sits above the session, because the receipt outlives it. */
export function DeletionProvider({ children }: PropsWithChildren) {
  const [deletion, setDeletion] = useState<Deletion | null>();

  useEffect(() => {
    savedDeletionRequest.read().then(
      request => setDeletion(request && { request }),
      () => setDeletion(null),
    );
  }, []);

  return (
    deletion !== undefined && (
      <DeletionContext value={{ deletion, setDeletion }}>{children}</DeletionContext>
    )
  );
}
