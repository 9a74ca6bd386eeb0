import type { Deletion } from '../../contexts/DeletionContext';
import DeletionCheck from './DeletionCheck';
import Receipt from './Receipt';

export default function DeletionOutcomeScreen({ request, status }: Deletion) {
  return status ? (
    <Receipt {...status} receiptKey={request.receiptKey} />
  ) : (
    <DeletionCheck request={request} />
  );
}
