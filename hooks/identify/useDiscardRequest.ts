import { reportError } from '../../services/reportError';
import { useStores } from '../useStores';

/** Returns a function that removes an identification request and the draft of its catch. */
export function useDiscardRequest(): (requestId: string) => void {
  const { identifications, drafts } = useStores();
  return (requestId) => {
    Promise.all([identifications.remove(requestId), drafts.remove(requestId)]).catch(reportError);
  };
}
